import type { Api, Services } from "../services";

const notInTheApi = { schema: { hide: true } };

/** What iOS and Android read before they let an app open this server's links to canyons. */
export function appLinkRoutes(app: Api, { config: { iosAppId, androidApp } }: Services): void {
  if (iosAppId) {
    app.get("/.well-known/apple-app-site-association", notInTheApi, async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ "/": "/canyon/*" }] }] },
    }));
  }
  if (androidApp.certificates.length > 0) {
    app.get("/.well-known/assetlinks.json", notInTheApi, async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.certificates,
        },
      },
    ]);
  }
}
