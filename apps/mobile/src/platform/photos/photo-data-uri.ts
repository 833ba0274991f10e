/** An imported photo can be a PNG, which image decoders recognize whatever the declared type. */
export function formatPhotoDataUri(photoBase64: string): string {
  return `data:image/jpeg;base64,${photoBase64}`;
}
