import { Refusal } from '@teamgoals/domain';
import { Unreachable } from '@teamgoals/sync';
import type * as z from 'zod';

/** What to tell the user about something that was thrown. */
export const messageOf = (error: unknown): string =>
  error instanceof Refusal || error instanceof Unreachable
    ? error.message
    : 'Something went wrong. Try again';

/** Checks typed text with the rule that the server will apply to it. */
export const validateWith =
  (schema: z.ZodType) =>
  (text: string): string | undefined =>
    schema.safeParse(text).error?.issues[0]?.message;
