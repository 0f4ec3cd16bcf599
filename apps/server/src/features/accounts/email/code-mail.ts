import type { Lang } from '@weather/core';
import { allMail } from '@weather/languages/all-mail';
import { html } from '../../../platform/mail/html';
import { mailPage, PANEL } from '../../../platform/mail/layout';
import type { Mail } from '../../../platform/mail/mailer';

const CODE = `margin:20px 0;padding:16px;font-size:34px;font-weight:700;letter-spacing:6px;text-align:center;${PANEL}`;

export function codeMail({ to, code, lang, site }: { to: string; code: string; lang: Lang; site: string }): Mail {
  const { subject, intro, validity, notYou } = allMail[lang].signIn;
  const body = html`<h1 style="margin:0 0 8px;font-size:22px;">${subject}</h1>
<p style="margin:0;">${intro(site)}</p>
<p class="panel" dir="ltr" style="${CODE}">${code}</p>
<p style="margin:0;">${validity}</p>`;
  return {
    to,
    subject,
    text: [intro(site), code, validity, notYou].join('\n\n'),
    html: mailPage({ lang, title: subject, body, footer: html`${notYou}` }),
    urgent: true,
  };
}
