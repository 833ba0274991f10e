import { z } from 'zod';
import { redactMessage } from './redact-message';

const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAME_COUNT = 15;
const MAX_CHAIN_LENGTH = 3;
/** A frame of Hermes or V8. It captures no directory, which can hold an installation's id. */
const STACK_LINE_PATTERN = /^\s+at (?:(.+?) \()?.*?([\w.-]+)(?:\?[^:]*)?(:\d+:\d+)\)?$/;

const nameSchema = z.string().regex(/^[A-Za-z]{1,60}$/);
/** `function (file:line:column)`. In Hermes bytecode, the column is the offset in the bundle. */
const frameSchema = z.string().regex(/^[\w$.<>? ]{1,80} \([\w.-]{1,80}:\d{1,9}:\d{1,9}\)$/);

/** An error, followed by its causes. */
export const errorChainSchema = z
  .array(
    z.object({
      name: nameSchema,
      message: z.string().max(MAX_MESSAGE_LENGTH),
      frames: z.array(frameSchema).max(MAX_FRAME_COUNT),
    }),
  )
  .min(1)
  .max(MAX_CHAIN_LENGTH);
export type ErrorChain = z.infer<typeof errorChainSchema>;

function parseFrames({ stack = '', message }: Error): string[] {
  const lines = stack
    .replace(message, '')
    .split('\n', MAX_FRAME_COUNT + 1)
    .slice(1);
  return lines.flatMap((line) => {
    const [, functionName = 'anonymous', fileName, position] = STACK_LINE_PATTERN.exec(line) ?? [];
    return frameSchema.safeParse(`${functionName} (${fileName}${position})`).data ?? [];
  });
}

/** Zod's own message is JSON, of which redaction would leave nothing. */
function getMessage(error: Error): string {
  if (!(error instanceof z.ZodError)) return error.message;
  const formatPath = (path: PropertyKey[]) =>
    path.filter((key) => typeof key === 'string').join('.');
  return error.issues.map(({ code, path }) => `${code} at ${formatPath(path)}`).join(', ');
}

/** Describes a thrown value without personal data. */
export function createErrorChain(error: unknown, maxLength = MAX_CHAIN_LENGTH): ErrorChain {
  if (!(error instanceof Error))
    return [{ name: 'ThrownValue', message: typeof error, frames: [] }];
  const description = {
    name: nameSchema.safeParse(error.name).data ?? 'Error',
    message: redactMessage(getMessage(error).slice(0, 2 * MAX_MESSAGE_LENGTH)).slice(
      0,
      MAX_MESSAGE_LENGTH,
    ),
    frames: parseFrames(error),
  };
  const hasCause = error.cause !== undefined && maxLength > 1;
  return [description, ...(hasCause ? createErrorChain(error.cause, maxLength - 1) : [])];
}
