import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { zipStoredFiles } from '../../server/tools/zipWriter.js';

const ENTRIES = ['a', 'b'].map((fileId) => ({ fileId, path: `${fileId}.pdf` }));

describe('the ZIP of receipts', () => {
  it('closes its open file, and opens no other, when the download is abandoned', async () => {
    const opened = [];
    async function read() {
      opened.push(Readable.from(Array(1000).fill(Buffer.alloc(65_536)), { objectMode: false }));
      return opened.at(-1);
    }
    const zip = zipStoredFiles({ read }, ENTRIES);
    await zip.next();
    await Promise.all([once(opened[0], 'close'), zip.return()]);
    assert.deepEqual(
      opened.map(({ destroyed, readableEnded }) => [destroyed, readableEnded]),
      [[true, false]],
    );
  });

  it('fails, and does not end as if complete, when a file cannot be read', async () => {
    const read = async (fileId) =>
      fileId === 'a' ? Readable.from([Buffer.from('one')]) : Promise.reject(new Error('Lost'));
    await assert.rejects(buffer(zipStoredFiles({ read }, ENTRIES)), /Lost/);
  });
});
