/** Returns `undefined` if `text` is empty, and `NaN`, which schemas reject, if it is not numeric. */
export function parsePercentText(text: string): number | undefined {
  if (text.trim() === '') return undefined;
  const [, digits] = /^\s*(\d+(?:[.,]\d+)?)\s*%?\s*$/.exec(text) ?? [];
  return Number(digits?.replace(',', '.'));
}

/** The values of a form in which `discountPercent` is typed as text. */
export type WithPercentText<TValues> = Omit<TValues, 'discountPercent'> & {
  discountPercent: string;
};

export function convertPercentToText<TValues extends { discountPercent?: number }>(
  values: TValues,
): WithPercentText<TValues> {
  return { ...values, discountPercent: String(values.discountPercent ?? '') };
}
