import type * as z from 'zod';

export type RefusalCode =
  | 'BAD_INPUT'
  | 'UNAUTHENTICATED'
  | 'NOT_A_MEMBER'
  | 'FORBIDDEN'
  | 'NOT_FOUND'
  | 'DELETED'
  | 'CONFLICT'
  | 'RATE_LIMITED'
  | 'UNAVAILABLE';

/** A "no" whose message is written for the user. Anything else that is thrown is a fault. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const notAMember = () => new Refusal('NOT_A_MEMBER', "You're not a member of this team");

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const [issue] = parsed.error.issues;
  throw new Refusal('BAD_INPUT', issue?.message ?? 'Invalid input', issue?.path[0]?.toString());
}
