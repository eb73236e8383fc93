import { Refusal, type RefusalCode } from '@teamgoals/domain';

/** The request got no answer that settles it, so it may or may not have been carried out. */
export class Unreachable extends Error {
  constructor(message = "Can't reach the server") {
    super(message);
  }
}

export interface FailureBody {
  message?: string;
  code?: string;
  field?: string;
}

/** Only our own server's words count as an answer; a proxy's error page is none. A fault may pass. */
export const failureFrom = ({ code, message = '', field }: FailureBody): Refusal | Unreachable =>
  code
    ? new Refusal(code === 'INTERNAL' ? 'UNAVAILABLE' : (code as RefusalCode), message, field)
    : new Unreachable();

const temporary = new Set<RefusalCode>(['UNAUTHENTICATED', 'RATE_LIMITED', 'UNAVAILABLE']);

/** Sending the same again would get the same answer. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && !temporary.has(error.code);

export const hasCode = (error: unknown, code: RefusalCode): boolean =>
  error instanceof Refusal && error.code === code;

/** Gives up on a request after a while. Hermes has no `AbortSignal.timeout`. */
export async function withTimeout<Result>(
  milliseconds: number,
  request: (signal: AbortSignal) => Promise<Result>,
) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), milliseconds);

  try {
    return await request(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
