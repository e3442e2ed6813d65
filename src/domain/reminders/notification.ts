import { z } from 'zod';
import { REMINDER_KINDS } from './reminder';

const targetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('file'), fileId: z.string() }),
  z.object({ screen: z.literal('calendar'), day: z.string(), view: z.enum(['month', 'agenda']) }),
  z.object({ screen: z.literal('schedule') }),
]);

/** The phone keeps a notification across updates of the app, so what it hands back is checked. */
export const notificationSchema = z.object({
  id: z.string(),
  channel: z.enum(REMINDER_KINDS),
  at: z.string(),
  title: z.string(),
  body: z.string(),
  target: targetSchema,
});

/** What a tap on a notification opens. */
export type NotificationTarget = z.infer<typeof targetSchema>;

/** A reminder put into words, as the phone holds it. `at` is an `Instant`. */
export type PhoneNotification = z.infer<typeof notificationSchema>;

export function nearestFirst(a: PhoneNotification, b: PhoneNotification): number {
  return Date.parse(a.at) - Date.parse(b.at);
}
