/** Each step is new text, or a run of the earlier text's pieces: the first of them, and how many. */
export type Difference = (string | [first: number, count: number])[];

/** JSON is cut between the records of its lists. Any cut would give the right text: this one keeps a difference small. */
const CUT = '},{';

/** What turns `before` into `after`. Its cost follows their length, however the records have moved. */
export function differenceBetween(before: string, after: string): Difference {
  const earlier = before.split(CUT);
  const places = new Map(earlier.map((piece, place) => [piece, place]));
  const steps: Difference = [];
  for (const piece of after.split(CUT)) {
    const last = steps.at(-1);
    if (Array.isArray(last) && earlier[last[0] + last[1]] === piece) last[1]++;
    else {
      const place = places.get(piece);
      steps.push(place === undefined ? piece : [place, 1]);
    }
  }
  return steps;
}

export function applyDifference(before: string, steps: Difference): string {
  const earlier = before.split(CUT);
  return steps
    .flatMap((step) => (typeof step === 'string' ? step : earlier.slice(step[0], step[0] + step[1])))
    .join(CUT);
}
