import { z } from 'zod';

/** The router would open anything else, such as `//host` or `sms:`, outside the app. */
const appPathSchema = z.string().regex(/^\/(?![/\\])/);
const notificationDataSchema = z.object({
  path: appPathSchema,
  actionPath: appPathSchema.nullish(),
});

/** Returns the route to open for a notification's `data`, or `null` if it names none. */
export function readNotificationPath(data: unknown, target: 'body' | 'action'): string | null {
  const paths = notificationDataSchema.safeParse(data).data;
  return (target === 'action' ? paths?.actionPath : null) ?? paths?.path ?? null;
}
