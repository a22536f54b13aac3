/** Names the company's own phone apps, so that iOS and Android let invite links open them. */
export async function appLinks(server, { iosApp, androidApp }) {
  if (iosApp) {
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosApp], components: [{ '/': '/app/activate' }] }] },
    }));
  }
  if (androidApp) {
    server.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.name,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
}
