import type { Feature } from '../context';
import { route } from '../http/route';
import { found } from '../lib/refusal';

/** A phone reads these before it lets the installed app, and not the browser, open invite links. */
export const appLinks: Feature = (app, { settings }) => {
  const { id, appleTeamId, androidCertificates } = settings.phoneApp;

  route(app, {
    method: 'GET',
    url: '/.well-known/apple-app-site-association',
    summary: 'The iOS app that opens invite links, if APPLE_TEAM_ID is set',
    access: 'public',
    handler: () => ({
      applinks: { details: [{ appIDs: [`${found(appleTeamId)}.${id}`], components: [{ '/': '/i/*' }] }] },
    }),
  });

  route(app, {
    method: 'GET',
    url: '/.well-known/assetlinks.json',
    summary: 'The Android app that opens invite links, if ANDROID_CERT_SHA256 is set',
    access: 'public',
    handler() {
      found(androidCertificates[0]);
      return [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: androidCertificates },
        },
      ];
    },
  });
};
