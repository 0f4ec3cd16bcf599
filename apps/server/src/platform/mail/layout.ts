import { directionOf, type Lang } from '@weather/core';
import { type Html, html } from './html';

// Many mail programs drop style sheets, so the light look is inline and classes carry only the dark one.
export const MUTED = 'color:#55627a;';
export const PANEL = 'background:#eef3fb;border-radius:14px;';
export const RULE = 'border-top:1px solid #dde5f1;';

const PAGE = 'margin:0;padding:24px 12px;background:#eef3fb;';
const COLUMN = 'max-width:520px;margin:0 auto;font:16px/1.5 -apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif;';
const CARD = 'padding:24px;border-radius:20px;background:#ffffff;color:#121c2e;';

const DARK_LOOK = html`<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0b1226 !important; }
  .card { background: #1c2540 !important; color: #f2f5fb !important; }
  .panel { background: #2a3558 !important; }
  .muted { color: #aab6cf !important; }
  .rule { border-color: #35416a !important; }
  a { color: #8dbdff !important; }
}
</style>`;

interface Page {
  lang: Lang;
  title: string;
  body: Html;
  footer?: Html;
}

/** The frame of every mail. It loads nothing remote. */
export function mailPage({ lang, title, body, footer }: Page): string {
  const direction = directionOf(lang);
  // Webmail removes the outer elements, so the column repeats the language and direction.
  return html`<!doctype html>
<html lang="${lang}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
${DARK_LOOK}
</head>
<body class="page" style="${PAGE}">
<div lang="${lang}" dir="${direction}" style="${COLUMN}">
<div class="card" style="${CARD}">${body}</div>
${footer && html`<div class="muted" style="padding:16px 24px;font-size:13px;${MUTED}">${footer}</div>`}
</div>
</body>
</html>`.markup;
}
