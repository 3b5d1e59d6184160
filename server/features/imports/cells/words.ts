import { CellError, plain, quoted, type CellReader } from './cell';

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!)$/;

/** Kept as typed. Its message never quotes the value, which may be a customer's and would outlive an erasure. */
export const text =
  (max: number): CellReader<string> =>
  (cell) => {
    const value = String(cell);
    if (SPREADSHEET_ERROR.test(value))
      throw new CellError(`${quoted(cell)} is a spreadsheet's error, not a value.`);
    if (value.length > max)
      throw new CellError(`This has ${value.length} characters, and the limit is ${max}.`);
    return value;
  };

const SCIENTIFIC = /^(\d)[.,](\d+)e\+(\d+)$/i;

/** A job number, part number, barcode or phone number: digits that are not a quantity. */
export const reference =
  (max: number): CellReader<string> =>
  (cell, context) => {
    const value = text(max)(cell, context);
    const [scientific, first = '', rest = '', power] = SCIENTIFIC.exec(value) ?? [];
    if (rest.length === Number(power) && rest.length < 15) return first + rest;
    if (scientific || (typeof cell === 'number' && cell >= 1e15)) {
      throw new CellError(
        'A spreadsheet has rounded this long number and lost digits. Format the column as text and export it again.',
      );
    }
    // ="00123" is how an export stops a spreadsheet from dropping leading zeros.
    return value.replace(/^="(.+)"$/, '$1');
  };

/** A job number or barcode that a spreadsheet formatted as a number, such as `5,101` or `5101.0`, is still the same one. */
export const serialNumber =
  (max: number): CellReader<string> =>
  (cell, context) => {
    const value = reference(max)(cell, context).normalize('NFKC');
    const [, digits] = /^(\d{1,3}(?:[,. ]\d{3})+|\d+)(?:[.,]00?)?$/.exec(value) ?? [];
    return digits?.replace(/\D/g, '') ?? value;
  };

const YES = new Set(['yes', 'y', 'true', 't', '1', 'x', '✓', '✔']);
const NO = new Set(['no', 'n', 'false', 'f', '0']);

export const yesOrNo: CellReader<boolean> = (cell) => {
  const word = plain(cell).replace(/\.0*$/, '');
  if (!YES.has(word) && !NO.has(word)) throw new CellError(`${quoted(cell)} is not yes or no.`);
  return YES.has(word);
};
