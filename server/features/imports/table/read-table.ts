import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES } from '@workshop/core/api/imports';
import { isWorkbook, UnreadableFile } from './file';
import type { Table, TableRequest } from './table';
import type { ReaderAnswer } from './table-reader.worker';

/** Text of this size is read in a few milliseconds. A workbook's size says nothing about its cost. */
const QUICK_BYTES = 32 * 1024;
const READER_HEAP_MB = 2048;
const READER_TIME_LIMIT = 180_000;

/** Reads a CSV file or workbook without holding up the server's other requests. */
export async function readTable(request: TableRequest): Promise<Table> {
  const { bytes } = request;
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new UnreadableFile(IMPORT_TOO_LARGE);
  }
  // The readers are slow to load, and most starts of the program need none of them.
  if (bytes.length <= QUICK_BYTES && !isWorkbook(bytes))
    return (await import('./parse-table')).parseTable(request);

  const answer = await askReaderProcess(request);
  if ('unreadable' in answer) throw new UnreadableFile(answer.unreadable);
  return answer.table;
}

/** A process and not a thread, so that a file that exhausts its memory cannot take the server with it. */
function askReaderProcess(request: TableRequest): Promise<ReaderAnswer> {
  const fromSource = import.meta.url.endsWith('.ts');
  const script = new URL(fromSource ? 'table-reader.worker.ts' : 'table-reader.worker.js', import.meta.url);
  const reader = fork(fileURLToPath(script), {
    execArgv: [`--max-old-space-size=${READER_HEAP_MB}`, ...(fromSource ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
    timeout: READER_TIME_LIMIT,
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  return new Promise((resolve, reject) => {
    reader.once('message', (answer: ReaderAnswer) => {
      resolve(answer);
      reader.kill();
    });
    reader.on('error', reject);
    reader.once('close', (code, signal) => {
      if (signal)
        resolve({
          unreadable: 'The file takes too much memory or time to read. Split it up, or save it as CSV.',
        });
      else reject(new Error(`The file reader stopped with code ${code}.`));
    });
    reader.send(request);
  });
}
