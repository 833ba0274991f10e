import { getErrorMessage } from '@guide/core/text';
import type { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 3;

export function formatSchemaIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Parses `text`, the content of `filePath`. An error names the file and the invalid values. */
export function parseJsonFile<TContent>(
  filePath: string,
  text: string,
  schema: z.ZodType<TContent>,
): TContent {
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch (cause) {
    throw new Error(`${filePath} is not valid JSON: ${getErrorMessage(cause)}`, { cause });
  }
  const result = schema.safeParse(content);
  if (!result.success)
    throw new Error(`${filePath} is invalid: ${formatSchemaIssues(result.error)}`);
  return result.data;
}
