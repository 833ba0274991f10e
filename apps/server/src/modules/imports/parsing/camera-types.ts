import type { SourceSpeedCamera } from '@guide/core/dataset';
import { createCellParser } from './cell-values';
import { quoteValue, truncateValue, UnsupportedRecordError } from './errors';
import { createLabelKey } from './table-format';

/** The terms of which lists compose a camera's type, as search keys without separators. */
const TERM_PATTERNS = Object.entries({
  mobile: /mobile?|mozgo/g,
  super: /veda|kkep|sz?uper|komplex(kozuti)?(ellenorzo)?/g,
  averageSpeed: /(atlagsebesseg|szakasz)(mero|meres)?|averagespeed|section(control)?/g,
  redLight: /piros(lampa|jelzes)s?|tilosjelzes|redlight/g,
  speed: /traff?i(pax|box)|sebesseg(mero|meres)?|speed|radar/g,
  neutral: /fix(ed|en)?|telepite(tt|su)|allando|[ck]amera|cam|kapu|pont|and|es/g,
});

/** Returns `undefined` if `text` has any other word, which could change its meaning. */
function findTerms(text: string): string[] | undefined {
  let rest = createLabelKey(text);
  const terms: string[] = [];
  for (const [term, pattern] of TERM_PATTERNS) {
    if (rest.search(pattern) >= 0) terms.push(term);
    rest = rest.replace(pattern, ' ');
  }
  return terms.length > 0 && rest.trim() === '' ? terms : undefined;
}

const parseTerms = createCellParser(
  'a camera type such as speedcam, traffipax, superSpeedcam, VÉDA, red light or average speed',
  findTerms,
);

export function parseCameraType(
  text: string | undefined,
): Pick<SourceSpeedCamera, 'type' | 'subtype'> {
  const terms = parseTerms('type', text) ?? [];
  if (text && terms.includes('mobile')) {
    throw new UnsupportedRecordError(
      `type ${quoteValue(text)} is a mobile camera, which is unsupported`,
      {
        code: 'unsupported-type',
        value: truncateValue(text),
      },
    );
  }
  const type = terms.includes('super') ? 'superSpeedcam' : 'speedcam';
  if (terms.includes('averageSpeed')) return { type, subtype: 'averageSpeed' };
  if (!terms.includes('redLight')) return { type };
  return { type, subtype: terms.includes('speed') ? 'speedAndRedLight' : 'redLight' };
}
