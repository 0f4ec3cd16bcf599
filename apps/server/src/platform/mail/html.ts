/** Markup in which every value has been escaped. Only `html` makes one. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

type Value = Html | string | number | false | null | undefined | Value[];

function markupOf(value: Value): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(markupOf).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values stay text, unless they were made by `html` too. */
export const html = (parts: TemplateStringsArray, ...values: Value[]) =>
  new Html(String.raw({ raw: parts }, ...values.map(markupOf)));
