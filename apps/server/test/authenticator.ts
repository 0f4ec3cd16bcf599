import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const SITE = 'http://localhost:3000';
const NO_PROVIDER = '00000000-0000-0000-0000-000000000000';
const FLAGS = { present: 0x01, verified: 0x04, hasCredential: 0x40 };

const sha256 = (data) => createHash('sha256').update(data).digest();
const encode = (bytes) => Buffer.from(bytes).toString('base64url');

function coseKeyOf(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const [keyType, algorithm, curve] = [1, 3, -1];
  return isoCBOR.encode(
    new Map()
      .set(keyType, 2)
      .set(algorithm, -7)
      .set(curve, 1)
      .set(-2, Buffer.from(x, 'base64url'))
      .set(-3, Buffer.from(y, 'base64url')),
  );
}

/** One ES256 passkey in software. Its counter stays 0, as a synced passkey's does. */
export function createAuthenticator(aaguid = NO_PROVIDER) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const credential = { id: encode(id), rawId: encode(id), type: 'public-key' };
  let userHandle;

  function header(rpId, verified, otherFlags = 0) {
    const flags = FLAGS.present | (verified ? FLAGS.verified : 0) | otherFlags;
    return Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  }

  return {
    create({ challenge, rp, user }, { origin = SITE, verified = true, format = 'none' } = {}) {
      userHandle = user.id;
      const authData = Buffer.concat([
        header(rp.id, verified, FLAGS.hasCredential),
        Buffer.from(aaguid.replaceAll('-', ''), 'hex'),
        Buffer.from([0, id.length]),
        id,
        coseKeyOf(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: format, attStmt: new Map(), authData }));
      const clientDataJSON = encode(JSON.stringify({ type: 'webauthn.create', challenge, origin }));
      return { ...credential, response: { clientDataJSON, attestationObject: encode(isoCBOR.encode(attestation)) } };
    },

    get({ challenge, rpId }, { origin = SITE, verified = true } = {}) {
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      const authData = header(rpId, verified);
      const signature = encode(sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey));
      const response = {
        clientDataJSON: encode(clientData),
        authenticatorData: encode(authData),
        signature,
        userHandle,
      };
      return { ...credential, response };
    },
  };
}

/** Gives the server's last response. `how` is passed to the authenticator. */
export async function addPasskey(app, token, authenticator = createAuthenticator(), how?) {
  const options = await app.request('POST', '/account/passkeys/start', { token });
  if (options.statusCode !== 200) return options;
  const credential = authenticator.create(options.json(), how);
  return app.request('POST', '/account/passkeys', { token, body: { credential } });
}
