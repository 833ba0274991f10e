import { getFormatter } from '@guide/core/format';
import { expect, it } from 'vitest';
import { createI18n } from '../../../i18n/create-i18n';
import { formatHoursText } from './hours-text';

const t = (await createI18n('hu')).getFixedT(null, 'places');

it.each([
  ['Apr-Oct Tu-Su 10:00-18:00; PH off', 'Ápr.-okt. kedd-vasárnap 10:00-18:00\nÜnnep zárva'],
  ['"closed in May; call first"', 'Closed in May; call first'],
  ['Saját időpontban, Márk napján is', 'Saját időpontban, Márk napján is'],
])('formats the hours %s', (hours, expected) => {
  expect(formatHoursText(hours, t, getFormatter('hu'))).toBe(expected);
});
