import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';

/** The rows of a tab-separated file that `wanted` accepts, without its comments. */
export async function readRows(path: string, wanted = (_row: string[]) => true): Promise<string[][]> {
  const rows: string[][] = [];
  for await (const line of createInterface({ input: createReadStream(path), crlfDelay: Number.POSITIVE_INFINITY })) {
    if (/^\s*(#|$)/.test(line)) continue;
    const row = line.split('\t');
    if (wanted(row)) rows.push(row);
  }
  return rows;
}
