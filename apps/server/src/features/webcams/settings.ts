import * as v from 'valibot';
import { listSetting, originSetting } from '../../platform/setting-types';
import type { OpenOperator } from './camera';
import { OPEN_OPERATORS } from './operators';

const SLUGS = OPEN_OPERATORS.map(({ slug }) => slug);
const slug = v.pipe(v.string(), v.toLowerCase(), v.picklist(SLUGS, `must be none, or among ${SLUGS.join(', ')}`));

type OriginName = `WEBCAM_${string}_URL`;
export const originNameOf = ({ slug }: OpenOperator): OriginName =>
  `WEBCAM_${slug.toUpperCase().replaceAll('-', '_')}_URL`;

const optionalOrigin = v.optional(originSetting);

const namedSettings = {
  WEBCAM_OPERATORS: v.optional(listSetting(slug), SLUGS.join()),
  WEBCAM_LIST: v.optional(v.string()),
  WINDY_API_KEY: v.optional(v.string()),
  WINDY_URL: v.optional(originSetting, 'https://api.windy.com'),
};

/** Each operator's origin is a setting too, such as `WEBCAM_USGS_HIVIS_URL`. */
export const webcamSettings = {
  ...Object.fromEntries(OPEN_OPERATORS.map((operator) => [originNameOf(operator), optionalOrigin])),
  ...namedSettings,
};

export type WebcamSettings = v.InferOutput<v.ObjectSchema<typeof namedSettings, undefined>> &
  Partial<Record<OriginName, string>>;
