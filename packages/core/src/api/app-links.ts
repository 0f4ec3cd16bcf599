import * as v from 'valibot';
import { defineRoutes } from './route';

export const appLinkRoutes = defineRoutes({
  appleAppSiteAssociation: {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'Tells iOS which app opens our links and uses our passkeys',
    access: 'anonymous',
    response: v.looseObject({}),
  },
  androidAssetLinks: {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: 'Tells Android which app opens our links and uses our passkeys',
    access: 'anonymous',
    response: v.array(v.looseObject({})),
  },
});
