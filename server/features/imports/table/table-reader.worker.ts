import { UnreadableFile } from './file';
import { parseTable } from './parse-table';
import type { Table, TableRequest } from './table';

export type ReaderAnswer = { table: Table } | { unreadable: string };

async function answer(request: TableRequest): Promise<ReaderAnswer> {
  try {
    return { table: await parseTable(request) };
  } catch (error) {
    if (error instanceof UnreadableFile) return { unreadable: error.message };
    throw error;
  }
}

// The listener stays, which keeps the process alive until the server has the whole answer and ends it.
process.on('message', async (request: TableRequest) => process.send?.(await answer(request)));
