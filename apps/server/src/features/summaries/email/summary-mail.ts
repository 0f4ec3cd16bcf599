import { directionOf, LINKS, placeLink } from '@weather/core';
import { allMail } from '@weather/languages/all-mail';
import { html } from '../../../platform/mail/html';
import { MUTED, mailPage, PANEL, RULE } from '../../../platform/mail/layout';
import type { Summary } from '../writer';

export const HEADING = 'margin:0 0 8px;font-size:22px;';
const LINK = 'color:#155fc0;';
const MAIN_LINK = `display:block;margin-top:20px;padding:12px;text-align:center;font-weight:700;text-decoration:none;${LINK}${PANEL}`;

function courseTable({ course, lang }: Summary) {
  const phrases = allMail[lang].summary;
  // Mail programs do not know `start` and `end`.
  const [start, end] = directionOf(lang) === 'rtl' ? ['right', 'left'] : ['left', 'right'];
  const columns = (['temperature', 'rain', 'wind'] as const).filter((column) => course.some((part) => part[column]));
  const figure = `padding:10px 0;padding-${start}:8px;text-align:${end};font-size:14px;`;
  const small = `font-size:13px;font-weight:400;${MUTED}`;

  const headings = columns.map(
    (column) => html`<th scope="col" class="muted" style="${figure}${small}">${phrases[column]}</th>`,
  );
  const rows = course.map(
    (part) => html`<tr>
<th scope="row" class="rule" style="padding:10px 0;text-align:${start};font-size:14px;${RULE}">${part.label}
<div class="muted" style="${small}">${part.sky}</div></th>
${columns.map((column) => html`<td class="rule" style="${figure}${RULE}">${part[column]}</td>`)}
</tr>`,
  );
  return html`<table style="width:100%;margin:12px 0;border-collapse:collapse;"><tr><td></td>${headings}</tr>${rows}</table>`;
}

export function renderSummaryMail(summary: Summary, publicUrl: string, unsubscribeUrl: string) {
  const { title, body, details, course, credit, lang } = summary;
  const phrases = allMail[lang].summary;
  const dayUrl = publicUrl + placeLink(summary.placeId, summary.date);
  const settingsUrl = publicUrl + LINKS.notifications;
  const source = credit && phrases.credit([credit.name, credit.licence].filter(Boolean).join(', '));

  const paragraphs = [
    [title, body],
    course.map(({ label, sky, temperature, rain, wind }) =>
      [label, sky, temperature, rain, wind].filter(Boolean).join(' · '),
    ),
    details,
    [phrases.open, dayUrl],
    [phrases.change, settingsUrl],
    [phrases.unsubscribe, unsubscribeUrl],
    [source],
  ];
  const card = html`<h1 style="${HEADING}">${title}</h1>
<p style="margin:0;font-size:17px;">${body}</p>
${course.length > 0 && courseTable(summary)}
${details.map((sentence) => html`<p style="margin:6px 0;font-size:14px;">${sentence}</p>`)}
<a class="panel" href="${dayUrl}" style="${MAIN_LINK}">${phrases.open}</a>`;
  const footer = html`<div>${source}</div>
<a href="${settingsUrl}" style="${LINK}">${phrases.change}</a> · <a href="${unsubscribeUrl}" style="${LINK}">${phrases.unsubscribe}</a>`;

  return {
    subject: title,
    text: paragraphs
      .map((lines) => lines.join('\n'))
      .filter(Boolean)
      .join('\n\n'),
    html: mailPage({ lang, title, body: card, footer }),
  };
}
