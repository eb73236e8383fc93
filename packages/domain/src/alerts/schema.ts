import * as z from 'zod';
import { id, instant } from '../core/fields';

export const alertSchema = z.object({
  id,
  userId: id,
  teamId: id,
  kind: z.enum(['added', 'delegated', 'done', 'report']).meta({ title: 'AlertKind' }),
  refType: z.enum(['item', 'report']).meta({ title: 'AlertTarget' }),
  refId: id,
  actorId: id.nullable(),
  /** The item's title at the time, or the first day of the report's week. */
  subject: z.string(),
  read: z.boolean(),
  createdAt: instant,
});

export type Alert = z.output<typeof alertSchema>;

export type AlertKind = Alert['kind'];

export type AlertTarget = Alert['refType'];
