// Records what today's product stores, so that every later release is tested against it.
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { FIXTURES } from './support/storedFormats.js';
import { recordServer } from './formats/server.js';
import { ROOT, run } from './support/install.js';

function refuse(message) {
  console.error(message);
  process.exit(1);
}

function recordDevice(fixture) {
  const parameters = ['jest', '--selectProjects', 'iOS', '--testMatch', '**/storedFormats/record.js'];
  const options = { cwd: join(ROOT, 'app'), env: { ...process.env, FORMAT_FIXTURE: fixture } };
  if (!run('npx', parameters, options)) throw new Error('The device could not be recorded.');
}

const [, , number] = process.argv;
if (!/^[1-9]\d*$/.test(number))
  refuse('Give the number of the new format, as in: node scripts/recordFormat.js 2');
const fixture = join(FIXTURES, `format-${number}`);
if (existsSync(fixture)) refuse(`Format ${number} is already recorded, and a recorded format never changes.`);

await mkdir(fixture, { recursive: true });
try {
  await recordServer(fixture);
  recordDevice(fixture);
} catch (error) {
  await rm(fixture, { recursive: true });
  throw error;
}
console.log(`Recorded ${fixture}`);
