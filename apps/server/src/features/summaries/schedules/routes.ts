import { type Lang, type Place, routes } from '@weather/core';
import { HttpError, invalidRequest } from '../../../platform/http/errors';
import type { Platform } from '../../../platform/platform';
import type { PlaceDirectory } from '../../places';
import { resumeEmail } from '../email/channel';
import type { SummaryNeeds } from '../needs';
import { createPlaceBudget } from './place-budget';
import { saveSchedule, schedulesOf, toSchedule } from './store';

export function requirePlace(places: PlaceDirectory, { placeId, lang }: { placeId: string; lang: Lang }): Place {
  const place = places.byId(placeId, lang);
  if (!place) throw invalidRequest('placeId is not a place that we know.');
  return place;
}

export function handleSchedules({ api, db, now }: Platform, { places, mailer, settings }: SummaryNeeds) {
  const admitPlace = createPlaceBudget(settings.ADDRESS_MISSES_PER_HOUR, now);

  api.handle(routes.schedules, async ({ caller }) => (await schedulesOf(db, caller).execute()).map(toSchedule));

  api.handle(routes.saveSchedule, ({ caller, params: { kind }, body: edit, network }) => {
    const { id: placeId, timezone } = requirePlace(places, edit);
    if (edit.channels.includes('email')) {
      if (!caller.userId) throw new HttpError(403, 'account_required', 'channels may hold email only once signed in.');
      if (!mailer && edit.enabled) throw invalidRequest('channels cannot hold email, since this server sends none.');
    }
    if (edit.enabled) admitPlace(placeId, network);
    return saveSchedule(db, caller, { ...edit, kind, placeId, timezone }, now());
  });

  api.handle(routes.resumeEmail, ({ caller }) => resumeEmail(db, caller, now()));
}
