/** The relative luminance at which black and white have the same contrast, 4.58. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the text colour that meets WCAG AA on any `#RRGGBB` background. */
export function selectTextColor(backgroundColor: string): string {
  const luminance = CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const channel = Number.parseInt(backgroundColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
  return luminance > EQUAL_CONTRAST_LUMINANCE ? '#000000' : '#FFFFFF';
}
