import * as v from 'valibot';
import { urlSetting } from '../setting-types';

const SENDER = /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/;

export const mailSettings = {
  SMTP_URL: v.optional(urlSetting('smtp', 'smtps')),
  MAIL_FROM: v.optional(v.pipe(v.string(), v.regex(SENDER, 'must be like "Weather <weather@example.com>"'))),
};
