/** A template for a clause that is left out when one of its values is: maybe`, gusting to ${gusts}`. */
export function maybe(parts: TemplateStringsArray, ...values: (string | undefined)[]): string {
  if (values.includes(undefined)) return '';
  return parts.map((part, index) => part + (values[index] ?? '')).join('');
}

/** A label as it stands inside a sentence. */
export const lower = (label: string) => label.toLowerCase();

/** Makes `Joiners.list`: `listWith(', ', ' and ')`. */
export const listWith = (comma: string, and: string) => (items: string[]) =>
  `${items.slice(0, -1).join(comma)}${and}${items.at(-1)}`;
