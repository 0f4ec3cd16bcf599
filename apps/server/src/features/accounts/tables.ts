import type { ColumnType, Generated } from 'kysely';

declare module '../../platform/tables' {
  interface Tables {
    accounts: { id: Generated<string>; email: string; email_bounced: Generated<boolean>; created_at: Date };
    /** One sign-in, or a guest's device, which has neither a user nor an expiry. */
    devices: { id: Generated<string>; user_id: string | null; signed_in_at: Date; expires_at: Date | null };
    passkeys: {
      id: Generated<string>;
      user_id: string;
      credential_id: string;
      public_key: Buffer;
      counter: ColumnType<string, number, number>;
      aaguid: string;
      created_at: Date;
    };
    /** With a device, the challenge is for adding a passkey there. Without, it is for signing in. */
    passkey_challenges: { challenge: string; device_id: string | null; expires_at: Date };
    email_challenges: {
      id: string;
      email: string;
      code_hash: Buffer;
      /** Names the allowance of a device that has signed in to this address before. */
      known_device: string | null;
      tries: Generated<number>;
      expires_at: Date;
    };
    sign_in_limits: { key: Buffer; uses: number; last_used_at: Date; expires_at: Date };
  }
}
