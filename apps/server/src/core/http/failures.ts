import { Refusal, type RefusalCode } from '@teamgoals/domain';
import type { Logger } from 'pino';

export interface Failure {
  code: RefusalCode | 'INTERNAL';
  message: string;
  field?: string;
}

export const statusOf: Record<Failure['code'], number> = {
  BAD_INPUT: 400,
  UNAUTHENTICATED: 401,
  NOT_A_MEMBER: 403,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  DELETED: 404,
  CONFLICT: 409,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
};

/** What a client may know of something that was thrown. */
export function describeFailure(error: Error & { statusCode?: number }, log: Logger): Failure {
  if (error instanceof Refusal) return { code: error.code, message: error.message, field: error.field };
  if (error.statusCode && error.statusCode < 500) return { code: 'BAD_INPUT', message: error.message };

  log.error({ err: error }, 'A request failed');

  return { code: 'INTERNAL', message: 'Something went wrong on the server. Try again in a moment' };
}
