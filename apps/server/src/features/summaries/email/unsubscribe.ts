import { type Lang, LINKS, routes } from '@weather/core';
import { allMail } from '@weather/languages/all-mail';
import type { FastifyReply } from 'fastify';
import { createApi } from '../../../platform/http/api';
import { type Html, html } from '../../../platform/mail/html';
import { mailPage } from '../../../platform/mail/layout';
import type { Platform } from '../../../platform/platform';
import { stopEmail } from './channel';
import { signedIds } from './signed-ids';
import { HEADING } from './summary-mail';

const BUTTON =
  'margin-top:12px;padding:12px 24px;border:0;border-radius:14px;font:inherit;font-weight:700;background:#1b6ed3;color:#fff;';
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
};

function sendPage(reply: FastifyReply, lang: Lang, phrase: 'confirmStop' | 'stopped' | 'brokenLink', form?: Html) {
  const phrases = allMail[lang].summary;
  const body = html`<h1 style="${HEADING}">${phrases[phrase]}</h1>${form}`;
  const footer = html`<a href="${LINKS.notifications}">${phrases.change}</a>`;
  return reply.headers(PAGE_HEADERS).send(mailPage({ lang, title: phrases.unsubscribe, body, footer }));
}

/** Mail scanners open every link, so GET only asks, and POST acts (RFC 8058). */
export function handleUnsubscribing({ api: { server }, db, now, appSecret }: Platform) {
  const tokens = signedIds(appSecret, 'unsubscribe');

  server.register(async (scope) => {
    // The address alone says who it is, so here a body of any type is accepted and ignored.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    const api = createApi(scope, async () => undefined);

    api.handle(routes.unsubscribePage, ({ params, query: { lang }, reply }) => {
      if (!tokens.read(params.token)) return sendPage(reply.code(404), lang, 'brokenLink');
      const form = html`<form method="post"><button style="${BUTTON}">${allMail[lang].summary.unsubscribe}</button></form>`;
      return sendPage(reply, lang, 'confirmStop', form);
    });

    api.handle(routes.unsubscribe, async ({ params, query: { lang }, reply }) => {
      const userId = tokens.read(params.token);
      if (!userId) return sendPage(reply.code(404), lang, 'brokenLink');
      await stopEmail(db, userId, now());
      return sendPage(reply, lang, 'stopped');
    });
  });
}
