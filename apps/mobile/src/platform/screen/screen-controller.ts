export interface ScreenController {
  /** The screen stays on while any `tag` requests it. */
  setKeepAwake(tag: string, isEnabled: boolean): Promise<void>;
  /** Disabling restores the previous brightness. */
  setMaximumBrightness(isEnabled: boolean): Promise<void>;
  /** The app is locked to portrait unless this is enabled. */
  setLandscapeAllowed(isAllowed: boolean): Promise<void>;
}
