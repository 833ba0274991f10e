import type { ReactNode } from 'react';
import { DisabledButtonsContext } from '../controls/button';
import { useHasPendingInput } from '../forms/pending-input';
import { FIXED_TEXT_MAX_FONT_SCALE, MaxFontScaleContext } from '../text';

/** Applies the rules that the footers of screens and sheets share. */
export function FooterContent({ children }: { children: ReactNode }) {
  return (
    <DisabledButtonsContext value={useHasPendingInput()}>
      <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </DisabledButtonsContext>
  );
}
