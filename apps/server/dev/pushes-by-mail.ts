import { placeLink } from '@weather/core';
import type { PushSender } from '../src/features/push';
import { html } from '../src/platform/mail/html';
import { mailPage } from '../src/platform/mail/layout';
import type { Mailer } from '../src/platform/mail/mailer';
import { createFakePushSender } from './fake-push-sender';

/** Shows each push in the dev inbox, with a link that stands for the tap. */
export function createPushesByMail(mailer: Mailer, appUrl: string): PushSender {
  const fake = createFakePushSender();
  fake.reply = async ({ target, notification: { title, body }, data, lang, collapseId }) => {
    const link = appUrl + placeLink(data.placeId, data.date);
    await mailer.send({
      to: `${target.platform}@push.localhost`,
      subject: `Push: ${title}`,
      text: [title, body, link].join('\n'),
      html: mailPage({
        lang,
        title,
        body: html`<a href="${link}" target="_blank"><b>${title}</b></a><br>${body}`,
        footer: html`<code dir="ltr">${JSON.stringify({ ...data, collapseId }, null, 1)}</code>`,
      }),
    });
    return { status: 'sent' };
  };
  return fake;
}
