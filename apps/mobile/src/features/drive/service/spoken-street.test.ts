import { expect, test } from 'vitest';
import { formatSpokenStreet } from './spoken-street';

test.each([
  ['Váci út', ' a Váci úton'],
  ['Üllői út', ' az Üllői úton'],
  ['Fő utca', ' a Fő utcában'],
  ['Hősök tere', ' a Hősök terén'],
  ['Árpád híd', ' az Árpád hídon'],
  ['Budai Váralagút', ' a Budai Váralagútban'],
  ['Városligeti fasor', ' a Városligeti fasoron'],
  ['Szt. István krt.', ' a Szent István körúton'],
  ['Dr. Kiss Ernő u.', ' a Doktor Kiss Ernő utcában'],
  ['Id. Antall József rakpart', ' az Idősebb Antall József rakparton'],
  ['II. Rákóczi Ferenc út', ' a Második Rákóczi Ferenc úton'],
  ['513. utca', ' az 513. utcában'],
  ['Határ utca / Alsó dűlő', ' a Határ utcában'],
  ['Teleki utca (Mária köz)', ' a Teleki utcában'],
  ['Kertek 1/A dűlő', ' a Kertek 1/A dűlőben'],
  ['Óhegy', ', Óhegy'],
  ['M0', ' az M nulláson'],
  ['M3', ' az M3-ason'],
  ['M5', ' az M5-ösön'],
  ['M1, M7', ' az M1-es és M7-es közös szakaszán'],
  ['M0;M31', ' az M nullás és M31-es közös szakaszán'],
  ['6, 56, 63', ' a 6-os és 56-os közös szakaszán'],
  ['7, 71101', ' a 7-es úton'],
  ['M70', ' az M70-esen'],
  ['1', ' az 1-es úton'],
  ['6', ' a 6-os úton'],
  ['10', ' a 10-es úton'],
  ['51', ' az 51-es úton'],
  ['100', ' a 100-as úton'],
  ['1102', ' az 1102-es úton'],
  ['11102', ''],
  ['', ''],
])('says "%s" in Hungarian as "%s"', (streetName, expected) => {
  expect(formatSpokenStreet(streetName, 'hu')).toBe(expected);
});

test.each([
  ['Fő u.', ', Fő utca'],
  ['M7', ' on the M7'],
  ['8', ' on road 8'],
  ['M1, M7', ' on the M1 and M7'],
  ['6, 56', ' on roads 6 and 56'],
])('says "%s" in English as "%s"', (streetName, expected) => {
  expect(formatSpokenStreet(streetName, 'en')).toBe(expected);
});
