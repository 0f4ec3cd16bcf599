import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import forge from 'node-forge';

export const pemKeyPair = (type, options) =>
  generateKeyPairSync(type, {
    ...options,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

/** Making an RSA key is slow, so all that need one share this. */
export const rsaKeys = pemKeyPair('rsa', { modulusLength: 2048 });

function selfSignedCertificate() {
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'localhost' }];
  certificate.publicKey = forge.pki.publicKeyFromPem(rsaKeys.publicKey);
  certificate.validity = { notBefore: new Date(0), notAfter: new Date('9999-01-01') };
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.sign(forge.pki.privateKeyFromPem(rsaKeys.privateKey), forge.md.sha256.create());
  return forge.pki.certificateToPem(certificate);
}

export const LOOPBACK_CA = selfSignedCertificate();

/**
 * A TLS server on loopback. `check(request, body)` gives `{ refusal }`, `{ reply }` for what is no push,
 * or `{ push }`. A push is kept in `pushes`, and answered with the next reply that a test has queued, else `success`.
 */
export async function startGateway({ check, success, allowHTTP1 = true }) {
  const pushes = [];
  const replies = [];
  const sockets = new Set();

  async function answer(request, response, body) {
    const { push, ...given } = await check(request, body);
    if (push) pushes.push(push);
    const reply = given.refusal ?? given.reply ?? replies.shift() ?? success;
    if (reply === 'cut') return (request.stream?.session ?? request.socket).destroy();
    response.writeHead(reply.status, reply.headers).end(reply.body && JSON.stringify(reply.body));
  }

  const server = createSecureServer({ key: rsaKeys.privateKey, cert: LOOPBACK_CA, allowHTTP1 }, (request, response) => {
    const chunks = [];
    request.on('data', (chunk) => chunks.push(chunk)).on('end', () => answer(request, response, Buffer.concat(chunks)));
  });
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, 'localhost'), 'listening');

  return {
    url: `https://localhost:${server.address().port}`,
    pushes,
    /** Each is `{ status, headers?, body? }`, or `'cut'` to drop the connection. */
    replyWith: (...queued) => replies.push(...queued),
    async close() {
      for (const socket of sockets) socket.destroy();
      await new Promise((closed) => server.close(closed));
    },
  };
}

/** Remembers each verdict, as gateways do with a JWT that they have seen. */
export function remembering(judge) {
  const verdicts = new Map();
  return (text) => {
    if (!verdicts.has(text)) verdicts.set(text, judge(text));
    return verdicts.get(text);
  };
}
