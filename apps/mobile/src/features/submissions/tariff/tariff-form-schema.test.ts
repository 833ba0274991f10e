import { expect, it } from 'vitest';
import { createTariffFormSchema } from './tariff-form-schema';

const photoId = crypto.randomUUID();
const parseValues = (values: object, isOwner = false) =>
  createTariffFormSchema({ isOwner }).safeParse({ tariffPerHour: '', tariffNote: '', ...values });

it.each([
  [{ tariffPerHour: '1 200 Ft', photoId }, false, 1200],
  [{ tariffNote: '500 Ft/nap', photoId }, false, undefined],
  [{ tariffPerHour: '0' }, true, 0],
])('accepts %j', (values, isOwner, expectedTariff) => {
  expect(parseValues(values, isOwner)).toMatchObject({ data: { tariffPerHour: expectedTariff } });
});

it.each([
  [{ tariffPerHour: '1.200', photoId }, 'tariffPerHour'],
  [{ photoId }, 'tariffPerHour'],
  [{ tariffPerHour: '600' }, 'photoId'],
])('rejects %j at %s', (values, field) => {
  expect(parseValues(values).error?.issues).toMatchObject([{ path: [field] }]);
});
