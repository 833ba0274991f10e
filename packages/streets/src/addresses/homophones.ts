/** Family names keep an older spelling, as in Batthyány, Wesselényi, Rákóczi and Széchenyi. */
const SPELLING_GROUPS = [
  ['t', 'tt', 'th', 'tth'],
  ['g', 'gg', 'gh'],
  ['c', 'cc', 'cz'],
  ['cs', 'ch', 'ts'],
  ['o', 'oo', 'eo'],
  ['i', 'y'],
  ['j', 'ly'],
  ['v', 'w'],
];
const SOUND_PATTERN = /tth|[tgc]h|[ct]s|cz|eo|ly|(.)\1?/g;

function listSpellings(sound: string): string[] {
  const letter = sound.charAt(0);
  return SPELLING_GROUPS.find((group) => group.includes(sound)) ?? [letter, letter + letter];
}

/**
 * Lists the spellings that sound like `word`, a search key, and satisfy `isKnownPrefix`. They can be
 * several typing errors apart. The test after each sound keeps their count from growing exponentially.
 */
export function listHomophones(word: string, isKnownPrefix: (text: string) => boolean): string[] {
  let prefixes = [''];
  for (const sound of word.match(SOUND_PATTERN) ?? []) {
    prefixes = listSpellings(sound)
      .flatMap((spelling) => prefixes.map((prefix) => prefix + spelling))
      .filter(isKnownPrefix);
  }
  return prefixes;
}
