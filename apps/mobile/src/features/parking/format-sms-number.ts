/** Groups a Hungarian mobile number with no-break spaces. Returns any other number unchanged. */
export function formatSmsNumber(phoneNumber: string): string {
  return /^(\+36)(\d{2})(\d{3})(\d{4})$/.exec(phoneNumber)?.slice(1).join('\u00a0') ?? phoneNumber;
}
