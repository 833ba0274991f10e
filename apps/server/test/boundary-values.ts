import type { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Replaces the property at `path` of a request. `undefined` removes it. */
export interface Mutation {
  path: (string | number)[];
  value: unknown;
}

const WRONG_TYPE_VALUES = [undefined, null, true, []];
const SPECIAL_TEXTS = ['', '\0', `'"%_\\<b>=(ő🚗`];
const EXTREME_TEXTS_BY_FORMAT: Record<string, string[]> = {
  date: ['0000-01-01', '9999-12-31', '2027-02-30'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2027-02-30T00:00:00Z',
  ],
  uuid: ['00000000-0000-0000-0000-000000000000'],
};
/** Longer values are covered by the test of the body size limit. */
const MAX_GENERATED_LENGTH = 10_000;

function listTextBoundaries(
  { maxLength = 500, format = '' }: JsonSchema,
  validValue: unknown,
): unknown[] {
  const length = Math.min(maxLength, MAX_GENERATED_LENGTH);
  return [
    0,
    'Ő'.repeat(length),
    'A'.repeat(length + 1),
    String(validValue).toUpperCase(),
    ...SPECIAL_TEXTS,
    ...(EXTREME_TEXTS_BY_FORMAT[format] ?? []),
  ];
}

function listNumberBoundaries(schema: JsonSchema): unknown[] {
  const minimum = Number(schema.minimum ?? schema.exclusiveMinimum ?? -Number.MAX_VALUE);
  const maximum = Number(schema.maximum ?? schema.exclusiveMaximum ?? Number.MAX_VALUE);
  return ['text', minimum - 1, minimum, Number.MIN_VALUE, 1.5, maximum, maximum + 1];
}

function listBoundaries(schema: JsonSchema, validValue: unknown): unknown[] {
  if (schema.enum) return [...schema.enum, 'unknown'];
  if (schema.type === 'string') return listTextBoundaries(schema, validValue);
  if (schema.type === 'number' || schema.type === 'integer') return listNumberBoundaries(schema);
  if (schema.type !== 'array' || !Array.isArray(validValue)) return [];
  const { maxItems = 100 } = schema;
  return [maxItems, maxItems + 1].map((length) => Array(length).fill(validValue[0]));
}

/** Whether no constant property of `schema`, such as a union's discriminator, contradicts `value`. */
function matchesConstants(
  { properties = {} }: JsonSchema,
  value: Record<string, unknown>,
): boolean {
  return Object.entries(properties).every(
    ([name, property]) =>
      typeof property === 'boolean' ||
      property.const === undefined ||
      [property.const, undefined].includes(value[name] as string),
  );
}

function listPropertySchemas(schema: JsonSchema): [string | number, unknown][] {
  if (schema.properties) return Object.entries(schema.properties);
  return [...(schema.prefixItems ?? [schema.items]).entries()];
}

/** Returns the values at and just past each limit of `schema`, for `validValue` and its properties. */
export function listMutations(
  schema: JsonSchema,
  validValue: unknown,
  path: Mutation['path'],
): Mutation[] {
  const alternatives = schema.anyOf ?? schema.oneOf ?? [schema];
  const values = [
    ...WRONG_TYPE_VALUES,
    ...alternatives.flatMap((alternative) => listBoundaries(alternative, validValue)),
  ];
  const mutations = values.map((value) => ({ path, value }));
  if (typeof validValue !== 'object' || validValue === null) return mutations;

  const validObject = validValue as Record<string, unknown>;
  const propertyMutations = alternatives
    .filter((alternative) => matchesConstants(alternative, validObject))
    .flatMap(listPropertySchemas)
    .flatMap(([key, propertySchema]) =>
      propertySchema
        ? listMutations(propertySchema as JsonSchema, validObject[key], [...path, key])
        : [],
    );
  return [...mutations, ...propertyMutations];
}

/** Returns a copy of `target` with `mutation` applied. */
export function applyMutation<TTarget>(
  target: TTarget,
  { path: [key, ...path], value }: Mutation,
): TTarget {
  if (key === undefined) return value as TTarget;
  const copy = structuredClone(target) as Record<string | number, unknown>;
  copy[key] = applyMutation(copy[key], { path, value });
  return copy as TTarget;
}
