/** What a tyre's sidewall says. */
export interface Sidewall {
  /** Always written as `205/55 R16`, or `215/65 R16C` for a van's. Tyres are matched by this. */
  size: string;
  /** Whatever follows the size, such as `91V XL`. */
  markings: string;
}

export const SIZE_EXAMPLE = '205/55 R16 91V';

/** The groups have no names, because the phone's bundler takes those out of a pattern's `source`. */
const SIDEWALL = new RegExp(
  [
    /^(?:P|LT)? ?([1-3]\d[05])/,
    /[ /\\.,X-]*([2-8][05])?/,
    /[ /\\.,X-]*(?:[HVWYZ]? ?R(F)?)?[ -]*(1\d|2[0-4])([.,]5)?/,
    /(?: ?(C)P?(?![A-Z]))?/,
    /(?:[ /,-]*\(?((?:[6-9]|1[0-3])\d(?:\/\d{2,3})?) ?([HJ-NP-WY])?\)?(?![\dA-Z]))?/,
    /((?: [A-Z*+&()/-]+\d?| 3PMSF| \d{1,2}PR){0,6})$/,
  ]
    .map(({ source }) => source)
    .join(''),
);

/** Reads a size however it is typed: `205/55R16 91V`, `205 55 16`, `2055516` or `205/55 ZR16`. */
export function readSidewall(typed: string): Sidewall | null {
  const text = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[‐-―−×]/g, '-')
    .replace(/["”]/g, '')
    .replace(/(?<=\d[A-Z]?)XL\b/, ' XL')
    .replace(/\s+/g, ' ')
    .trim();
  const parts = text.length > 60 ? undefined : SIDEWALL.exec(text);
  if (!parts) return null;
  const [, width, profile, runFlat, rim, half, van = '', load = '', speed = '', others = ''] = parts;
  // Only van tyres, such as 185 R14C, go without a profile. Otherwise it has been left out by mistake.
  if (!profile && !van) return null;
  return {
    size: `${width}${profile ? `/${profile}` : ''} R${rim}${half ? '.5' : ''}${van}`,
    markings: `${load}${speed}${others}${runFlat ? ' RFT' : ''}`.trim(),
  };
}

export const writeSidewall = ({ size, markings }: Sidewall) => `${size} ${markings}`.trim();

/** `2055516 91v` as `205/55 R16 91V`. */
export function tidySidewall(typed: string): string {
  const read = readSidewall(typed);
  return read ? writeSidewall(read) : typed;
}

/** Slowest first. H is out of the alphabet's order. */
const SPEEDS = 'JKLMNPQRSTUHVWY';

/** What a tyre is built to bear. A figure that its markings do not give is undefined. */
export function ratingOf(markings: string) {
  const [, load, speed] = /^(\d{2,3})(?:\/\d+)?([A-Z])?(?: |$)/.exec(markings) ?? [];
  return {
    load: load ? Number(load) : undefined,
    speed: speed ? SPEEDS.indexOf(speed) : undefined,
    runFlat: /\b(RFT|ROF|SSR|ZP|RUN[ -]?FLAT)\b/i.test(markings),
  };
}
