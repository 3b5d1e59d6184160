export interface TapTiming {
  deviceTime?: string;
  clockOffset?: number;
  sentAt?: string;
}

/** When an edit was made, in server time. Never in the future, or it would outrank every later edit. */
export function tapTime({ deviceTime, clockOffset, sentAt }: TapTiming, received: number): number {
  const offset = clockOffset ?? (sentAt === undefined ? undefined : received - Date.parse(sentAt));
  if (deviceTime === undefined || offset === undefined) return received;
  return Math.min(Math.round(Date.parse(deviceTime) + offset), received);
}

/** For each field of a record, the time of the tap that last set it. */
export type FieldTaps = Record<string, number>;

/** Drops the changes that a later tap has overtaken, so that the order of arrival does not matter. */
export function laterTapWins<Changes extends object>(changes: Changes, taps: FieldTaps, tappedAt: number) {
  const winners = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && tappedAt >= (taps[field] ?? -Infinity),
  );
  return {
    changes: Object.fromEntries(winners) as Partial<Changes>,
    taps: { ...taps, ...Object.fromEntries(winners.map(([field]) => [field, tappedAt])) },
  };
}
