import { routes } from '@weather/core';
import type { Platform } from '../../platform/platform';
import type { AccountSettings } from './settings';

function appleAssociation({ APPLE_TEAM_ID, IOS_BUNDLE_ID }: AccountSettings) {
  const apps = APPLE_TEAM_ID && IOS_BUNDLE_ID ? [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`] : [];
  // Unsubscribing is a page of the server's, so it stays in the browser.
  const components = [{ '/': '/unsubscribe/*', exclude: true }, { '/': '/*' }];
  return { applinks: { details: apps.map((app) => ({ appIDs: [app], components })) }, webcredentials: { apps } };
}

function androidAssetLinks({ ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS }: AccountSettings) {
  if (!ANDROID_PACKAGE || ANDROID_CERT_FINGERPRINTS.length === 0) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.map((hex) => hex.replace(/..(?=.)/g, '$&:')),
      },
    },
  ];
}

/** The files by which iOS and Android learn that our apps may open our links and use our passkeys. */
export function serveAppLinks({ api }: Platform, settings: AccountSettings) {
  api.handle(routes.appleAppSiteAssociation, () => appleAssociation(settings));
  api.handle(routes.androidAssetLinks, () => androidAssetLinks(settings));
}
