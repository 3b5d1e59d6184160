import { useState } from 'react';
import { Button } from './Button';
import { mergeRows } from './mergeEdits';
import { Notice } from './Notice';

interface List<Row, Version> {
  /** Names the rows for the user: "items". */
  name: string;
  /** The list as the server has it now, in the form's own shape. */
  saved: { rows: Row[]; version: Version };
  idOf: (row: Row) => string | undefined;
  read: () => Row[];
  write: (rows: Row[]) => void;
}

/**
 * A list that a form saves whole, with the version that its rows are based on. The server refuses a stale version,
 * and `notice` then offers to bring the colleague's changes in among the user's own.
 */
export function useVersionedList<Row, Version>({ name, saved, idOf, read, write }: List<Row, Version>) {
  const [basis, setBasis] = useState({ ...saved, merged: false });
  function bringIn() {
    write(mergeRows({ opened: basis.rows, mine: read(), theirs: saved.rows }, idOf));
    setBasis({ ...saved, merged: true });
  }
  return {
    version: basis.version,
    /** The rows must then be saved even if they are back to what the form opened with. */
    merged: basis.merged,
    notice: saved.version !== basis.version && (
      <Notice tone="recommended" message={`Someone else has changed the ${name}. What you typed is kept.`}>
        <Button compact variant="plain" label="Bring in their changes" onPress={bringIn} />
      </Notice>
    ),
  };
}
