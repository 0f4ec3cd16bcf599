import { MINUTE } from '@weather/core';
import * as v from 'valibot';
import type { OpenOperator } from '../camera';
import { rowsOf } from '../site';
import { instant, point } from './fields';

const UTC_STAMP = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/;

const Webcam = v.object({
  id: v.number(),
  name: v.string(),
  location: point,
  is_on: v.literal(true),
  should_appear: v.literal(true),
});
const State = v.object({ is_on: v.boolean(), last_update_modified: instant });
const Stamps = rowsOf(v.pipe(v.string(), v.regex(UTC_STAMP)));

export const drivebc: OpenOperator = {
  slug: 'drivebc',
  credit: 'DriveBC. Contains information licensed under the Open Government Licence – British Columbia',
  site: { origin: 'https://www.drivebc.ca' },
  intervalMs: 20 * MINUTE,
  async catalogue(site) {
    const webcams = await site.json('/api/webcams/', rowsOf(Webcam));
    return webcams.map(({ id, name, location }) => ({
      key: id,
      title: name,
      ...location,
      imageUrl: `${site.origin}/images/${id}.jpg`,
    }));
  },
  async capturedAt({ key }, site) {
    const state = await site.json(`/api/webcams/${key}/`, State);
    return state.is_on ? state.last_update_modified : 'off';
  },
  async pastFrames({ key }, site) {
    const stamps = await site.json(`/api/webcams/${key}/replayTheDay/`, Stamps);
    return stamps.map((stamp) => ({
      imageUrl: `${site.origin}/images/replaytheday/${key}/${stamp}.jpg`,
      capturedAt: Date.parse(stamp.replace(UTC_STAMP, '$1-$2-$3T$4:$5:$6Z')),
    }));
  },
};
