/** Hungarian writes the names of days in lower case, but a label starts with a capital. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
