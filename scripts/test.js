import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { prepareProject, ROOT, run } from './support/install.js';

await prepareProject();
const { installChromiumIfMissing } = await import('./support/chromium.js');
const { startPostgres } = await import('./support/postgres.js');
const { hasFirefox, hasWebKit, OLDEST_FIREFOX } = await import('./support/engines.js');
const { findHermes } = await import('./support/hermes.js');

const skipped = [];

function skip(reason) {
  if (process.env.CI) throw new Error(`${reason} CI may not skip that.`);
  skipped.push(reason);
  return true;
}

const testInBrowser = (engine) =>
  run('npx', ['playwright', 'test'], { env: { ...process.env, TEST_BROWSER: engine } });

async function testServer() {
  const postgres = process.env.TEST_DATABASE_URL ? null : await startPostgres();
  const url = process.env.TEST_DATABASE_URL ?? postgres?.url;
  if (!url) skip('PostgreSQL is not installed, so the API tests run on SQLite only.');
  const files = readdirSync(join(ROOT, 'test'), { recursive: true }).filter((file) =>
    file.endsWith('.test.js'),
  );
  try {
    const parameters = [
      '--test',
      '--test-reporter=spec',
      `--test-concurrency=${availableParallelism()}`,
      ...files.map((file) => join('test', file)),
    ];
    return run(process.execPath, parameters, { env: { ...process.env, TEST_DATABASE_URL: url } });
  } finally {
    postgres?.stop();
  }
}

const SUITES = {
  server: testServer,
  app: () => run('npx', ['jest', '--ci', '--maxWorkers=100%'], { cwd: join(ROOT, 'app') }),
  browser() {
    installChromiumIfMissing();
    return testInBrowser('chromium');
  },
  firefox: () =>
    hasFirefox()
      ? testInBrowser('firefox')
      : skip(`Firefox ${OLDEST_FIREFOX} or later is not installed, so its tests are skipped.`),
  webkit: () =>
    hasWebKit()
      ? testInBrowser('webkit')
      : skip('WebKitGTK, gjs, Xvfb or xdotool is not installed, so the WebKit tests are skipped.'),
  hermes() {
    if (findHermes()) return run(process.execPath, ['--test-reporter=spec', 'test/hermes/run.js']);
    // Not even CI can install one.
    skipped.push('No Hermes VM is published for this system, so its tests are skipped.');
    return true;
  },
  acceptance() {
    installChromiumIfMissing();
    return (
      run('npx', ['playwright', 'test', 'acceptance']) &&
      run('npx', ['jest', '--ci', 'acceptance'], { cwd: join(ROOT, 'app') })
    );
  },
};

const asked = process.argv.slice(2);
const failed = [];
for (const name of asked.length > 0 ? asked : ['server', 'hermes', 'app', 'browser', 'firefox', 'webkit']) {
  if (!Object.hasOwn(SUITES, name)) throw new Error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  if (!(await SUITES[name]())) failed.push(name);
}
skipped.forEach((reason) => console.log(reason));
if (failed.length > 0) {
  console.error(`Failed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
