import { expect, it } from 'vitest';
import { createPromotionFormSchema } from './promotion-form-schema';

const values = {
  title: 'Vásár',
  description: '',
  category: 'fashion',
  discountPercent: '20 %',
  validTo: '2027-07-31',
};
const parseAt = (timestamp: string) =>
  createPromotionFormSchema(Date.parse(timestamp)).safeParse(values);

it('accepts a promotion until its last day ends in Hungary', () => {
  expect(parseAt('2027-07-31T23:59:00+02:00').data).toEqual({ ...values, discountPercent: 20 });
  expect(parseAt('2027-08-01T00:00:00+02:00').error?.issues).toMatchObject([{ path: ['validTo'] }]);
});
