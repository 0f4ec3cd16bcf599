import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import * as v from 'valibot';
import { type Entry, EntrySchema, label } from '../camera';

const { key, ...fields } = EntrySchema.entries;
const RowSchema = v.pipe(
  v.string(),
  v.parseJson(undefined, 'is not JSON'),
  v.object({ id: key, ...fields, operator: label }, 'must be a JSON object'),
  v.transform(({ id, title, lat, lon, imageUrl, operator }) => ({ key: id, title, lat, lon, imageUrl, operator })),
);

type ListedEntry = Entry & { operator: string };

const faultOf = (issue: v.BaseIssue<unknown>) =>
  `${v.getDotPath(issue) ?? 'the row'} ${issue.input === undefined ? 'is missing' : issue.message}`;

/** One JSON object a line. A bad row is left out, and named among `faults` by its line. */
export function parseCameraList(text: string): { entries: ListedEntry[]; faults: string[] } {
  const entries = new Map<string, ListedEntry>();
  const faults: string[] = [];
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    if (!line.trim()) continue;
    const row = v.safeParse(RowSchema, line.trim(), { abortEarly: true });
    if (!row.success) faults.push(`line ${index + 1}: ${faultOf(row.issues[0])}`);
    else if (entries.has(row.output.key)) faults.push(`line ${index + 1}: id is already used by an earlier row`);
    else entries.set(row.output.key, row.output);
  }
  return { entries: [...entries.values()], faults };
}

export function readCameraList(path: string | URL) {
  const bytes = readFileSync(path);
  return parseCameraList(String(String(path).endsWith('.gz') ? gunzipSync(bytes) : bytes));
}
