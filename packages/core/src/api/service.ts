import * as v from 'valibot';
import { defineRoutes } from './route';

export const ErrorBodySchema = v.object({ error: v.object({ code: v.string(), message: v.string() }) });

export const PushPlatformSchema = v.picklist(['ios', 'android', 'web'], 'must be ios, android or web');
export type PushPlatform = v.InferOutput<typeof PushPlatformSchema>;

/** Which optional services this server has, so that the app offers nothing that cannot work. */
export const CapabilitiesSchema = v.object({
  email: v.boolean(),
  transcription: v.boolean(),
  webcams: v.boolean(),
  push: v.array(PushPlatformSchema),
  /** The VAPID public key with which a browser subscribes. */
  webPushKey: v.nullable(v.string()),
});
export type Capabilities = v.InferOutput<typeof CapabilitiesSchema>;

export const serviceRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the process is alive',
    access: 'anonymous',
    response: v.object({ status: v.literal('ok') }),
  },
  ready: {
    method: 'GET',
    path: '/ready',
    summary: 'Whether to send this server requests. Without its database it is degraded, and still ready',
    access: 'anonymous',
    response: v.object({ status: v.picklist(['ok', 'degraded']) }),
  },
  capabilities: {
    method: 'GET',
    path: '/capabilities',
    summary: 'The optional services that are on',
    access: 'anonymous',
    response: CapabilitiesSchema,
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description',
    access: 'anonymous',
    response: v.looseObject({}),
  },
});
