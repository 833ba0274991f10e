export type PhotoPickResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** The result is re-encoded without metadata, its longer side at most `maxSizePixels`. */
  pickPhoto(source: 'camera' | 'library', maxSizePixels: number): Promise<PhotoPickResult>;
}
