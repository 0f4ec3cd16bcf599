import * as v from 'valibot';
import { shortText } from './fields';

const base64Url = (most: number) => v.pipe(shortText(most), v.regex(/^[\w-]+={0,2}$/, 'must be base64url'));

/** WebAuthn allows 1023 bytes. */
const credentialId = base64Url(1364);

const publicKey = v.literal('public-key');
const required = v.literal('required');
const encoded = base64Url(32_000);
const credential = { id: credentialId, rawId: credentialId, type: publicKey };

export const PasskeyCreationOptionsSchema = v.object({
  challenge: v.string(),
  rp: v.object({ id: v.string(), name: v.string() }),
  user: v.object({ id: v.string(), name: v.string(), displayName: v.string() }),
  pubKeyCredParams: v.array(v.object({ type: publicKey, alg: v.number() })),
  excludeCredentials: v.array(v.object({ type: publicKey, id: v.string() })),
  authenticatorSelection: v.object({
    residentKey: required,
    requireResidentKey: v.literal(true),
    userVerification: required,
  }),
  attestation: v.literal('none'),
  timeout: v.number(),
});
export type PasskeyCreationOptions = v.InferOutput<typeof PasskeyCreationOptionsSchema>;

export const PasskeyRequestOptionsSchema = v.object({
  challenge: v.string(),
  rpId: v.string(),
  userVerification: required,
  timeout: v.number(),
});
export type PasskeyRequestOptions = v.InferOutput<typeof PasskeyRequestOptionsSchema>;

export const PasskeyAttestationSchema = v.object({
  ...credential,
  response: v.object({ clientDataJSON: encoded, attestationObject: encoded }),
});
export type PasskeyAttestation = v.InferOutput<typeof PasskeyAttestationSchema>;

export const PasskeyAssertionSchema = v.object({
  ...credential,
  response: v.object({
    clientDataJSON: encoded,
    authenticatorData: encoded,
    signature: encoded,
    userHandle: v.nullish(shortText(100)),
  }),
});
export type PasskeyAssertion = v.InferOutput<typeof PasskeyAssertionSchema>;
