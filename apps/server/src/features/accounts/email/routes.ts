import { routes } from '@weather/core';
import { HttpError } from '../../../platform/http/errors';
import type { Mailer } from '../../../platform/mail/mailer';
import type { Platform } from '../../../platform/platform';
import { accountOfVerifiedAddress } from '../account-rows';
import { flagBouncedAddress } from '../bounces';
import { completeSignIn, type SignInNeeds } from '../sign-in';
import { createEmailChallenges } from './challenges';
import { codeMail } from './code-mail';
import { createSignInLimits } from './limits';

const emailOff = () => new HttpError(503, 'email_off', 'This server sends no email.');
const mailFailed = () => new HttpError(503, 'unavailable', 'The code could not be sent. Try again.', 5);
const addressRefused = () => new HttpError(422, 'address_refused', 'Mail to this address is refused. Check it.');

export function serveEmailSignIn(platform: Platform, needs: SignInNeeds, mailer: Mailer | undefined) {
  const { api, db, now, publicUrl } = platform;
  const challenges = createEmailChallenges(platform);
  const limits = createSignInLimits(platform);
  const site = new URL(publicUrl).hostname;

  // This never reads `accounts`, so known and unknown addresses cannot be told apart.
  api.handle(routes.startEmailSignIn, async ({ body, network }) => {
    if (!mailer) throw emailOff();
    needs.admit(network);
    const { email, lang, deviceProof, previousChallengeId } = body;
    const asker = { email, network, knownDevice: needs.deviceProofs.knownDevice(email, deviceProof) };
    const { id, code } = await db.transaction().execute(async (transaction) => {
      await limits.spend(transaction, 'send', asker);
      return challenges.create(transaction, asker);
    });

    const outcome = await mailer.send(codeMail({ to: email, code, lang, site }));
    if (outcome === 'sent') {
      if (previousChallengeId) await challenges.end(db, previousChallengeId);
      return { challengeId: id };
    }
    await challenges.end(db, id);
    if (outcome === 'bad_address') {
      await flagBouncedAddress(db, email);
      throw addressRefused();
    }
    await db.transaction().execute((transaction) => limits.refundSend(transaction, asker));
    throw mailFailed();
  });

  api.handle(routes.verifyEmailSignIn, async ({ body, network }) => {
    const result = await db.transaction().execute(async (transaction) => {
      const challenge = await challenges.lock(transaction, body.challengeId);
      const asker = { email: challenge.email, network, knownDevice: challenge.known_device };
      await limits.spend(transaction, 'guess', asker);
      const refusal = await challenges.answer(transaction, challenge, body.code);
      if (refusal) return refusal;

      await limits.forgive(transaction, asker);
      const account = await accountOfVerifiedAddress(transaction, challenge.email, now());
      return completeSignIn(transaction, needs, account, body.replaces);
    });
    if (result instanceof HttpError) throw result;
    return result;
  });
}
