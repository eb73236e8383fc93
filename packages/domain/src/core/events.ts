import type { AlertKind, AlertTarget } from '../alerts/schema';
import type { ActivityKind } from '../items/schema';

/** What a command causes besides changed rows. The server stores these; the device ignores them. */
export type DomainEvent =
  | {
      type: 'alert';
      kind: AlertKind;
      userIds: string[];
      refType: AlertTarget;
      refId: string;
      subject: string;
    }
  | { type: 'alertsRead'; alertIds: string[] }
  | { type: 'activity'; itemId: string; kind: ActivityKind; from: string | null; to: string | null };
