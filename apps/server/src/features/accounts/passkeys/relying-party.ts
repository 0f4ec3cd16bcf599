import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL, isoCBOR } from '@simplewebauthn/server/helpers';
import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@weather/core';
import { isDatabaseAway } from '../../../platform/database';
import { HttpError } from '../../../platform/http/errors';
import type { Platform } from '../../../platform/platform';
import type { AccountRow } from '../account-rows';
import type { AccountSettings } from '../settings';
import { CHALLENGE_LIFE_MS, createPasskeyChallenges } from './challenges';
import type { PasskeyRow } from './rows';

/** COSE's ES256, EdDSA and RS256. The library's default differs between versions of Node. */
const ALGORITHMS = [-7, -8, -257];

const passkeyRefused = () => new HttpError(400, 'passkey_refused', 'The passkey could not be verified.');

/** The library throws plain errors, which quote what the caller sent. */
async function orRefuse<Result>(verify: () => Promise<Result>): Promise<Result> {
  try {
    return await verify();
  } catch (error) {
    throw isDatabaseAway(error) ? error : passkeyRefused();
  }
}

const userHandleOf = (userId: string) => Buffer.from(userId).toString('base64url');

/** An Android app names itself by its signing certificate, where iOS and browsers give the site. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint, 'hex').toString('base64url')}`;

/**
 * We ask for no attestation, so one that comes is dropped, as a browser would drop it.
 * To check it, the library would fetch revocation lists from addresses in the caller's certificates.
 */
function withoutStatement({ response, ...credential }: PasskeyAttestation) {
  const authData = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject)).get('authData');
  const bare = isoCBOR.encode(new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData })));
  const attestationObject = isoBase64URL.fromBuffer(bare);
  return { ...credential, response: { ...response, attestationObject }, clientExtensionResults: {} };
}

/** Our side of WebAuthn: discoverable passkeys, always with user verification. */
export function createRelyingParty(platform: Platform, settings: AccountSettings) {
  const challenges = createPasskeyChallenges(platform);
  const rpId = new URL(platform.publicUrl).hostname;
  const expected = {
    expectedRPID: rpId,
    expectedOrigin: [platform.publicUrl, `https://${rpId}`, ...settings.ANDROID_CERT_FINGERPRINTS.map(androidOrigin)],
    requireUserVerification: true,
  };

  return {
    async creationOptions(account: AccountRow, deviceId: string, held: PasskeyRow[]): Promise<PasskeyCreationOptions> {
      return {
        challenge: await challenges.create(deviceId),
        rp: { id: rpId, name: rpId },
        user: { id: userHandleOf(account.id), name: account.email, displayName: account.email },
        pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
        excludeCredentials: held.map((passkey) => ({ type: 'public-key', id: passkey.credential_id })),
        authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
        attestation: 'none',
        timeout: CHALLENGE_LIFE_MS,
      };
    },

    async requestOptions(): Promise<PasskeyRequestOptions> {
      const challenge = await challenges.create(null);
      return { challenge, rpId, userVerification: 'required', timeout: CHALLENGE_LIFE_MS };
    },

    async verifyCreation(attestation: PasskeyAttestation, deviceId: string) {
      const { verified, registrationInfo } = await orRefuse(() =>
        verifyRegistrationResponse({
          ...expected,
          response: withoutStatement(attestation),
          expectedChallenge: (challenge) => challenges.useUp(challenge, deviceId),
          supportedAlgorithmIDs: ALGORITHMS,
        }),
      );
      if (!verified || registrationInfo.credential.id !== attestation.id) throw passkeyRefused();
      const { credential, aaguid } = registrationInfo;
      const { id, publicKey, counter } = credential;
      return { credential_id: id, public_key: Buffer.from(publicKey), counter, aaguid };
    },

    /** Gives the passkey's new counter. */
    async verifyAssertion(assertion: PasskeyAssertion, passkey: PasskeyRow): Promise<number> {
      const { userHandle, ...response } = assertion.response;
      if (userHandle && userHandle !== userHandleOf(passkey.user_id)) throw passkeyRefused();
      const { verified, authenticationInfo } = await orRefuse(() =>
        verifyAuthenticationResponse({
          ...expected,
          response: { ...assertion, response, clientExtensionResults: {} },
          expectedChallenge: (challenge) => challenges.useUp(challenge, null),
          credential: {
            id: passkey.credential_id,
            publicKey: new Uint8Array(passkey.public_key),
            counter: Number(passkey.counter),
          },
        }),
      );
      if (!verified) throw passkeyRefused();
      return authenticationInfo.newCounter;
    },
  };
}
