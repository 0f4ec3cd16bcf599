import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@weather/core';

/** The system's passkey prompts, as `react-native-passkeys` offers them. They may throw even where supported. */
export interface Passkeys {
  isSupported(): boolean;
  create(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null>;
  get(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}

export interface PromptFailure {
  kind: 'prompt';
  code: 'cancelled' | 'passkey_exists' | 'no_passkey' | 'passkey_failed';
}

/** A browser gives the cause in the error's name, iOS in its code, and Android in its message. */
function causeOf(error: unknown): PromptFailure['code'] {
  const { name, code, message } = Object(error);
  const report = [name, code, message].join(' ');
  if (/User_?Cancelled|NotAllowedError|AbortError/i.test(report)) return 'cancelled';
  if (report.includes('InvalidStateError')) return 'passkey_exists';
  return report.includes('NoCredentials') ? 'no_passkey' : 'passkey_failed';
}

export async function outcomeOfPrompt<Credential>(
  prompt: Promise<Credential | null>,
): Promise<{ credential: Credential; error?: undefined } | { error: PromptFailure }> {
  try {
    const credential = await prompt;
    return credential ? { credential } : { error: { kind: 'prompt', code: 'cancelled' } };
  } catch (error) {
    return { error: { kind: 'prompt', code: causeOf(error) } };
  }
}
