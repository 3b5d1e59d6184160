import { unzipSync, zipSync } from 'fflate';
import writeWorkbook, { type SheetData } from 'write-excel-file/node';

/** A workbook with one of its XML parts changed, to stand for another program's way of writing it. */
export async function editedWorkbook(data: SheetData, part: string, from: RegExp, to: string) {
  const parts = unzipSync(await writeWorkbook(data).toBuffer());
  const name = `xl/${part}.xml`;
  parts[name] = Buffer.from(
    Buffer.from(parts[name] ?? [])
      .toString()
      .replace(from, to),
  );
  return Buffer.from(zipSync(parts));
}
