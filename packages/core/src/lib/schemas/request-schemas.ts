import { z } from 'zod';

/** PostgreSQL returns a UUID in lower case, so a copy in a text or JSON column must be too. */
export const uuidSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: uuidSchema });

export function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / 3) * 4;
}

/** Returns the body and the size limit of a route that receives one image. */
export function defineImageUpload(maxImageBytes: number) {
  const maxLength = getBase64Length(maxImageBytes);
  return {
    body: z.object({ imageBase64: z.string().min(1).max(maxLength) }),
    maxBodyBytes: maxLength + 1024,
  };
}

/** The `version` of the record that an edit started from. A save without it overwrites any version. */
export const expectedVersionSchema = z.string().max(100).optional();
