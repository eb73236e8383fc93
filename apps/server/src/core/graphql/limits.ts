import { maxAliasesRule } from '@escape.tech/graphql-armor-max-aliases';
import { maxDepthRule } from '@escape.tech/graphql-armor-max-depth';
import { Refusal } from '@teamgoals/domain';
import type { GraphQLError, ValidationContext } from 'graphql';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Settings } from '../../settings';

export const LARGEST_REQUEST_BYTES = 256 * 1024;

export const parseOptions = { maxTokens: 5000 };

const reported = {
  propagateOnRejection: false,
  onReject: [(context: ValidationContext | null, error: GraphQLError) => context?.reportError(error)],
};

export const limitRules = [maxDepthRule({ n: 10, ...reported }), maxAliasesRule({ n: 30, ...reported })];

export type RequestLimit = (caller: string) => Promise<void>;

export function createRequestLimit({ RATE_LIMIT_PER_MINUTE }: Settings): RequestLimit {
  const limiter = new RateLimiterMemory({ points: RATE_LIMIT_PER_MINUTE, duration: 60 });

  return async (caller) => {
    await limiter.consume(caller).catch(() => {
      throw new Refusal('RATE_LIMITED', 'Too many requests. Try again in a minute');
    });
  };
}
