import { expect, test } from 'vitest';
import { isForeignAddress } from './foreign-address';

test.each([
  ['Bécs, Ausztria', true],
  ['Rathausplatz 1, 1010 Wien, Österreich', true],
  ['Hlavná 1, Košice,SLOVAKIA ', true],
  ['Fő utca 1., Komárom, Szlovakia', true],
  ['Budapest, Hajós u. 15., Magyarország', false],
  ['Budapest, Hungary', false],
  ['Budapest, Mexikói út', false],
  ['Panama', false],
  ['', false],
])('isForeignAddress(%j) is %s', (address, expected) => {
  expect(isForeignAddress(address)).toBe(expected);
});
