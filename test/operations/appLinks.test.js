import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runCli, serveWithCli } from '../../sample/cli.js';
import { storageFor } from '../../sample/storage.js';

const IOS_APP = 'A1B2C3D4E5.com.example.hr';
const FINGERPRINT = Array(32).fill('6d').join(':');

it('names the company’s phone apps where iOS and Android look for them', async (test) => {
  const flags = ['--ios-app', IOS_APP, '--android-app', `com.example.hr,${FINGERPRINT}`];
  const server = await serveWithCli(await storageFor(test), ...flags);
  async function read(name) {
    const response = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });
    assert.match(response.headers.get('content-type'), /^application\/json/);
    return response.json();
  }
  try {
    const { applinks } = await read('apple-app-site-association');
    assert.deepEqual(applinks.details, [{ appIDs: [IOS_APP], components: [{ '/': '/app/activate' }] }]);
    const [{ target }] = await read('assetlinks.json');
    assert.equal(target.package_name, 'com.example.hr');
    assert.deepEqual(target.sha256_cert_fingerprints, [FINGERPRINT.toUpperCase()]);
  } finally {
    await server.stop();
  }
});

it('refuses an app without its team or its fingerprint', async () => {
  assert.match((await runCli('serve', '--ios-app', 'com.example.hr')).stderr, /Give the team/);
  assert.match((await runCli('serve', '--android-app', 'com.example.hr')).stderr, /SHA-256 fingerprints/);
});
