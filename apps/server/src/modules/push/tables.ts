import type { NotificationTopic } from '@guide/core/notifications';
import type { PromotionCategory } from '@guide/core/promotions';
import type { RoadEventType } from '@guide/core/road-events';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createUserReference, isoTimestamp } from '../../infrastructure/database/columns';
import { sessionView } from '../accounts';
import type { PushContent } from './send-push';

export const notificationPreferences = pgTable('notification_preferences', {
  userId: createUserReference('cascade').primaryKey(),
  promoCategories: text().array().$type<PromotionCategory[]>().notNull(),
  mutedRoadTypes: text().array().$type<RoadEventType[]>().notNull(),
  revision: integer().notNull().default(0),
  /** The latest opt-out from each topic. */
  optOuts: jsonb()
    .$type<Partial<Record<NotificationTopic, { revision: number; deviceId: string }>>>()
    .notNull()
    .default({}),
});

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    userId: createUserReference('cascade').notNull(),
    /** A device that signs out stops receiving the member's messages. */
    sessionId: uuid()
      .notNull()
      .unique()
      .references(() => sessionView.id, { onDelete: 'cascade' }),
    pushToken: text().notNull().unique(),
  },
  (table) => [index().on(table.userId)],
);

/** Messages to send. They are not job payloads, which account deletion would not erase. */
export const queuedPushes = pgTable(
  'queued_pushes',
  {
    id: uuid().primaryKey(),
    userId: createUserReference('cascade').notNull(),
    content: jsonb().$type<PushContent>().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Accepted messages whose receipt has not been read. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: text().primaryKey(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.deviceId)],
);
