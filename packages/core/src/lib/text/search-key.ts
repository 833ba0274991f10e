/** Removes case, accents and repeated white space, so that "Fő  Tér" matches "fo ter". */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
