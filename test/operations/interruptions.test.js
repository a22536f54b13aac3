import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { MEGABYTE } from '../../core/common/limits.js';
import { filesFolderIn, storedPath } from '../../server/files/store.js';
import { CLI, runCli } from '../../sample/cli.js';
import { samplePdf } from '../../sample/samples.js';
import { storageFor } from '../../sample/storage.js';
import { describeOnEachDatabase } from '../support/suite.js';

/** Signals a command as soon as it has put something in the folder, and answers its exit code. */
async function interrupt(signal, folder, ...parameters) {
  const child = spawn(process.execPath, [CLI, ...parameters], { stdio: 'ignore' });
  const exited = once(child, 'exit');
  while (child.exitCode === null && !(existsSync(folder) && readdirSync(folder).length > 0))
    await setTimeout(2);
  child.kill(signal);
  return (await exited)[0];
}

describeOnEachDatabase('a command that is stopped', (server, database) => {
  it('leaves neither a part of a backup nor a part of a restore', async (test) => {
    const { admin } = await server.createCompany();
    const { fileId } = await admin.upload(await samplePdf('Large'));
    // Enough to keep each command busy until its signal comes.
    await writeFile(storedPath(filesFolderIn(server.storage.data), fileId), randomBytes(40 * MEGABYTE));

    const folder = (await storageFor(test)).data;
    const file = join(folder, 'backup.tar.gz');
    assert.equal(await interrupt('SIGINT', folder, 'backup', file, ...server.storage.flags), 1);
    assert.deepEqual(readdirSync(folder), []);
    assert.equal((await runCli('backup', file, ...server.storage.flags)).exitCode, 0);

    const { data, flags } = await storageFor(test, database);
    assert.equal(await interrupt('SIGINT', data, 'restore', file, ...flags), 1);
    assert.deepEqual(readdirSync(data), []);

    // Nothing can tidy up after SIGKILL, so what is left must not pass for a new installation.
    await interrupt('SIGKILL', data, 'restore', file, ...flags);
    const serving = await runCli('serve', '--port', '0', ...flags);
    assert.equal(serving.exitCode, 1);
    assert.match(serving.stderr, /has not finished/);
  });
});
