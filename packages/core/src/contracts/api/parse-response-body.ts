import { z } from 'zod';

/** From this length on, the time that `z.compile` saves without a JIT exceeds its own cost. */
const MIN_COMPILED_LIST_LENGTH = 20;

function memoizeBySchema<TSchema extends z.ZodType>(deriveSchema: (schema: TSchema) => TSchema) {
  const derivedSchemas = new WeakMap<TSchema, TSchema>();
  return (schema: TSchema): TSchema => {
    const derivedSchema = derivedSchemas.get(schema) ?? deriveSchema(schema);
    derivedSchemas.set(schema, derivedSchema);
    return derivedSchema;
  };
}

function omitUnknownKeys(schema: z.ZodRecord): z.ZodType {
  return z
    .record(z.string(), z.unknown())
    .transform((record) =>
      Object.fromEntries(Object.entries(record).filter(([key]) => z.validate(schema.keyType, key))),
    )
    .pipe(schema as z.ZodRecord<z.ZodString>);
}

/** Where `new Function` is forbidden, as on the website, `z.compile` returns its argument. */
const getCompiledSchema = memoizeBySchema((schema) => z.compile(schema));

/** Returns a schema that leaves the items of each list to `parseItems`. */
const getEnvelopeSchema = memoizeBySchema<z.ZodObject>((schema) => {
  const shape = { ...schema.shape };
  for (const [name, propertySchema] of Object.entries(shape)) {
    if (propertySchema instanceof z.ZodArray) shape[name] = z.custom(Array.isArray);
    if (propertySchema instanceof z.ZodRecord) shape[name] = omitUnknownKeys(propertySchema);
  }
  return z.object(shape);
});

function parseItems(itemSchema: z.ZodType, items: unknown[], skippedItems: unknown[]): unknown[] {
  const schema =
    items.length < MIN_COMPILED_LIST_LENGTH ? itemSchema : getCompiledSchema(itemSchema);
  const parsedItems: unknown[] = [];
  for (const item of items) {
    // A failed `safeParse` builds an error, which is too slow for a whole page of a new type.
    const result =
      skippedItems.length === 0 || z.validate(schema, item) ? schema.safeParse(item) : undefined;
    if (result?.success) parsedItems.push(result.data);
    else skippedItems.push(item);
  }
  return parsedItems;
}

/**
 * Parses the response of a server that may be newer than `schema`. An item of a top-level list that
 * fails validation moves to `skippedItems`, and a top-level map loses its unknown keys. A nested
 * list is never shortened: a parking zone without one of its paid periods would show as free.
 * Throws a `ZodError` for any other mismatch.
 */
export function parseResponseBody(schema: z.ZodType, body: unknown): unknown {
  if (!(schema instanceof z.ZodObject)) return schema.parse(body);

  const result = getEnvelopeSchema(schema).parse(body);
  const skippedItems: unknown[] = [];
  for (const [name, propertySchema] of Object.entries(schema.shape)) {
    if (!(propertySchema instanceof z.ZodArray)) continue;
    const itemSchema = propertySchema.element as z.ZodType;
    result[name] = parseItems(itemSchema, result[name] as unknown[], skippedItems);
  }
  return skippedItems.length === 0 ? result : { ...result, skippedItems };
}
