import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { prepareProject, ROOT, run } from './support/install.js';

await prepareProject();
const { installChromiumIfMissing } = await import('./support/chromium.js');
const { startPostgres } = await import('./support/postgres.js');

async function testServer() {
  const postgres = process.env.TEST_DATABASE_URL ? null : await startPostgres();
  const url = process.env.TEST_DATABASE_URL ?? postgres?.url;
  if (!url && process.env.CI) throw new Error('PostgreSQL is not installed, and CI may not skip its tests.');
  if (!url) console.log('PostgreSQL is not installed, so the API tests run on SQLite only.');
  const files = readdirSync(join(ROOT, 'test'), { recursive: true }).filter((file) =>
    file.endsWith('.test.js'),
  );
  try {
    const parameters = ['--test', '--test-reporter=spec', ...files.map((file) => join('test', file))];
    return run(process.execPath, parameters, { env: { ...process.env, TEST_DATABASE_URL: url } });
  } finally {
    postgres?.stop();
  }
}

const SUITES = {
  server: testServer,
  app: () => run('npx', ['jest', '--ci'], { cwd: join(ROOT, 'app') }),
  browser() {
    installChromiumIfMissing();
    return run('npx', ['playwright', 'test']);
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
for (const name of asked.length > 0 ? asked : ['server', 'app', 'browser']) {
  if (!Object.hasOwn(SUITES, name)) throw new Error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  if (!(await SUITES[name]())) failed.push(name);
}
if (failed.length > 0) {
  console.error(`Failed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
