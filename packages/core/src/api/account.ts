import * as v from 'valibot';
import { AccountSchema, PasskeySchema } from '../schemas/account';
import { MAX_PLACE_RECORDS, PlaceRecordSchema, SyncedSettingsSchema } from '../schemas/synced';
import { PasskeyAttestationSchema, PasskeyCreationOptionsSchema } from '../schemas/web-authn';
import { defineRoutes } from './route';

export const accountRoutes = defineRoutes({
  account: {
    method: 'GET',
    path: '/account',
    summary: 'The signed-in account',
    response: AccountSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Deletes the account and all that it holds. Needs a recent sign-in',
  },
  signOutOtherDevices: {
    method: 'DELETE',
    path: '/account/other-devices',
    summary: 'Signs out every other device. Needs a recent sign-in',
  },
  passkeys: {
    method: 'GET',
    path: '/account/passkeys',
    summary: "The account's passkeys, the oldest first",
    response: v.array(PasskeySchema),
  },
  startAddingPasskey: {
    method: 'POST',
    path: '/account/passkeys/start',
    summary: 'The options with which to create a passkey. Needs a recent sign-in',
    response: PasskeyCreationOptionsSchema,
  },
  addPasskey: {
    method: 'POST',
    path: '/account/passkeys',
    summary: 'Stores the passkey that was created',
    body: v.object({ credential: PasskeyAttestationSchema }),
    response: PasskeySchema,
  },
  removePasskey: {
    method: 'DELETE',
    path: '/account/passkeys/:id',
    summary: 'Removes a passkey, unless it is the last way to sign in. Needs a recent sign-in',
    params: v.object({ id: v.pipe(v.string(), v.uuid('must be a UUID')) }),
  },
  sync: {
    method: 'POST',
    path: '/account/sync',
    summary: "Merges a device's edits, if it has any, and gives the settings and saved places that now stand",
    body: v.object({
      settings: v.optional(SyncedSettingsSchema),
      places: v.optional(
        v.pipe(
          v.array(PlaceRecordSchema, 'must be a list'),
          v.maxLength(MAX_PLACE_RECORDS, `must hold at most ${MAX_PLACE_RECORDS} places`),
        ),
        [],
      ),
    }),
    response: v.object({
      settings: v.nullable(SyncedSettingsSchema),
      places: v.array(PlaceRecordSchema),
    }),
  },
});
