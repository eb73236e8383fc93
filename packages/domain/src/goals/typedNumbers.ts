const readings = {
  '.': /^[+-]?(?:\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d*)?$/,
  ',': /^[+-]?(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?$/,
};

/**
 * Reads a number as a person types it, or gives NaN. The person's own decimal mark settles `1,500`;
 * `5,5` can only mean one thing, and reads the same everywhere.
 */
export function readNumber(typed: string, ownMark: '.' | ','): number {
  const text = typed
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace('−', '-');
  const mark = ([ownMark, '.', ','] as const).find((candidate) => readings[candidate].test(text));
  if (!mark || !/\d/.test(text)) return Number.NaN;

  return Number(text.replace(/[.,]/g, (sign) => (sign === mark ? '.' : '')));
}
