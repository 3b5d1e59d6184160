/** Milliseconds to wait after this many failures in a row. Jitter keeps a workshop's phones from retrying in step. */
export const backoff = (failures: number, longest: number) =>
  Math.min(500 * 2 ** (failures - 1), longest) * (0.5 + Math.random() / 2);
