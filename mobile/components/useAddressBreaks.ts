import { useIsNarrow, useIsWide } from './useRoom';

const ADDRESS = /\S+@\S+/g;
const ZERO_WIDTH_SPACE = '\u200b';
const FITS_A_PHONE = 26;

/**
 * Lets the e-mail addresses in some words wrap at their punctuation, and not mid-word. One that has room is left
 * alone, since it may be copied.
 */
export function useAddressBreaks(): (words: string) => string {
  const narrow = useIsNarrow();
  const wide = useIsWide();
  const hasRoom = (address: string) => !narrow && (wide || address.length <= FITS_A_PHONE);
  return (words) =>
    words.replace(ADDRESS, (address) =>
      hasRoom(address) ? address : address.replace(/[@._](?=\w)/g, `${ZERO_WIDTH_SPACE}$&`),
    );
}
