import { v5 } from 'uuid';

const NAMESPACE = '6f1d1c52-8a0e-4b7d-9c55-3e2b7a41d9f0';

/** The same parts give the same id on every device, so that a thing made twice is one row. */
export const derivedId = (...parts: string[]): string => v5(parts.join(' '), NAMESPACE);
