// Runs the tests of the rules that the app imports on a Hermes VM, as a phone in each of several time zones.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { promisify } from 'node:util';
import babel from '@babel/core';
import { build } from 'esbuild';
import { findHermes } from '../../scripts/support/hermes.js';

const RULE_TESTS = ['approvals', 'attendance', 'claims', 'errorReports', 'leave', 'profile', 'terms'];

// Each has changed its offset. Samoa skipped a day, and Santiago skips a midnight every year.
const ZONES = ['Europe/Istanbul', 'Europe/London', 'Asia/Singapore', 'Pacific/Apia', 'America/Santiago'];

const here = (name) => path.join(import.meta.dirname, name);

// The tests take only plain data from sample/, whose other parts start servers.
const withoutServers = {
  name: 'without-servers',
  setup: ({ onResolve }) =>
    onResolve({ filter: /./ }, ({ importer, path: name }) =>
      path.dirname(importer) === here('../../sample') && !name.includes('/core/')
        ? { external: true, sideEffects: false }
        : null,
    ),
};

async function bundle() {
  const files = ['./builtIns.js', './appDates.js', ...RULE_TESTS.map((name) => `../rules/${name}.test.js`)];
  const { outputFiles } = await build({
    stdin: { contents: files.map((file) => `import '${file}';`).join(''), resolveDir: import.meta.dirname },
    alias: { 'node:test': here('nodeTest.js'), 'node:assert/strict': here('nodeAssert.js') },
    plugins: [withoutServers],
    bundle: true,
    target: 'es2020',
    write: false,
  });
  const presets = [
    ['babel-preset-expo', { enableBabelRuntime: false, unstable_transformProfile: 'default' }],
  ];
  return (
    await babel.transformAsync(outputFiles[0].text, {
      presets,
      filename: 'rules.js',
      configFile: false,
      compact: false,
    })
  ).code;
}

const folder = await mkdtemp(path.join(os.tmpdir(), 'leave-claims-hermes-'));
const script = path.join(folder, 'rules.js');
await writeFile(script, await bundle());

describe('the app’s rules on Hermes', { concurrency: 2 }, () => {
  after(() => rm(folder, { recursive: true }));

  for (const zone of ZONES) {
    it(`hold in ${zone}`, async (test) => {
      const { stdout } = await promisify(execFile)(findHermes(), ['-w', script], { env: { TZ: zone } });
      const results = stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
      assert.deepEqual(
        results.filter(({ failure }) => failure),
        [],
      );
      test.diagnostic(`${results.length} tests`);
    });
  }
});
