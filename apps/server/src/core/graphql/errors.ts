import { Refusal, type RefusalCode } from '@teamgoals/domain';
import { GraphQLError, type GraphQLFormattedError } from 'graphql';
import type { Logger } from 'pino';
import { describeFailure, type Failure, statusOf } from '../http/failures';

type Thrown = Error & Partial<Pick<GraphQLError, 'originalError' | 'path' | 'locations'>>;

/** Refusals and mistakes in the request keep their words. A fault's details go to the log alone. */
export function formatErrors(errors: readonly Thrown[], log: Logger): GraphQLFormattedError[] {
  return errors.flatMap(unwrap).map((error) => {
    const { message, ...extensions } = failureOf(error, log);

    return { message, path: error.path, locations: error.locations, extensions };
  });
}

/** Mercurius wraps the errors of validation in one of its own. */
function unwrap(error: Thrown): Thrown[] {
  const wrapper = error.originalError as { errors?: Thrown[]; statusCode?: number } | undefined;
  const mistakes = wrapper?.statusCode === 400 ? wrapper.errors : undefined;

  return mistakes?.map((mistake) => badRequest(mistake.message)) ?? [error];
}

export const badRequest = (message: string) =>
  new GraphQLError(message, { originalError: new Refusal('BAD_INPUT', message) });

function failureOf(error: Thrown, log: Logger): Failure {
  const cause = error.originalError ?? error;
  // Only what went wrong while resolving has a path. The rest of GraphQL's errors are about the request.
  const isMistake = !error.path && cause.name === 'GraphQLError';

  return isMistake ? { code: 'BAD_INPUT', message: error.message } : describeFailure(cause, log);
}

const failuresOfTheRequest = new Set<unknown>(['UNAUTHENTICATED', 'RATE_LIMITED', 'UNAVAILABLE', 'INTERNAL']);

/** A refusal is an answer, and has status 200. What a client should try again later does not. */
export function httpStatusOf(errors: GraphQLFormattedError[]): number {
  const code = errors.map((error) => error.extensions?.code).find((each) => failuresOfTheRequest.has(each));

  return code ? statusOf[code as RefusalCode] : 200;
}
