import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { it } from 'node:test';
import sharp from 'sharp';
import { LIMITS, MEGABYTE } from '../../core/common/limits.js';
import { assertRefused } from '../../sample/client.js';
import { paddedPdf, samplePdf, samplePhoto } from '../../sample/samples.js';
import { streamUpload } from '../../sample/streamedUpload.js';
import { describeOnEachDatabase } from '../support/suite.js';

describeOnEachDatabase('files', (server) => {
  const download = async (person, fileId) =>
    server.anonymous.try.get((await person.get(`/files/${fileId}/link`)).url);
  const storedFiles = async () =>
    (
      await readdir(server.application.services.fileStore.folder, { recursive: true, withFileTypes: true })
    ).filter((entry) => entry.isFile()).length;

  it('judges the type by content, and serves the same bytes uncached', async () => {
    const { admin } = await server.createCompany();
    const pdf = await samplePdf('Medical certificate');
    const { fileId, mediaType } = await admin.upload(pdf, 'März "1".jpg');
    assert.equal(mediaType, 'application/pdf');
    const { body, headers } = await download(admin, fileId);
    assert.deepEqual(body, pdf);
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal((await admin.upload(Buffer.concat([Buffer.from('\ufeff\r\n'), pdf]))).mediaType, mediaType);
    await assertRefused(admin.try.upload('<script>alert(1)</script>', 'photo.png'), 422, { field: 'file' });
  });

  for (const format of ['jpeg', 'png', 'webp']) {
    it(`strips the position from a ${format} and keeps it upright`, async () => {
      const { admin } = await server.createCompany();
      const photo = await sharp(await samplePhoto())
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '1/1 17/1 25/1' } })
        .toFormat(format)
        .toBuffer();
      assert.ok((await sharp(photo).metadata()).exif);
      const { body } = await download(admin, (await admin.upload(photo)).fileId);
      const { exif, width, height } = await sharp(body).metadata();
      assert.deepEqual({ exif, width, height }, { exif: undefined, width: 480, height: 640 });
    });
  }

  it('keeps nothing of an empty, cut-off or oversized file', async () => {
    const person = await (await server.createCompany()).hire();
    const before = await storedFiles();
    const photo = await samplePhoto();
    await assertRefused(person.try.upload(Buffer.alloc(0)), 422, { field: 'file' });
    await assertRefused(person.try.upload(photo.subarray(0, photo.length / 2)), 422, { field: 'file' });
    await assertRefused(person.try.post('/files', { file: 'text' }), 422, { field: 'file' });
    for (const excess of [1, 1_000_000]) {
      assert.match(
        (await assertRefused(person.try.upload(paddedPdf(LIMITS.attachmentBytes + excess)), 413)).message,
        /20 MB/,
      );
    }
    assert.equal(await storedFiles(), before);
    assert.equal((await person.upload(paddedPdf(LIMITS.attachmentBytes))).size, LIMITS.attachmentBytes);
  });

  it('refuses a file by its declared length, without waiting for the rest of it', async () => {
    const { admin } = await server.createCompany();
    const bytes = Buffer.alloc(LIMITS.adminFileBytes + MEGABYTE);
    for (const path of ['/files', '/employees/import']) {
      const attempt = streamUpload(new URL(path, server.url), admin.token, bytes, { sentBytes: 10 });
      assert.match((await assertRefused(attempt, 413)).message, /200 MB/);
    }
  });

  it('shows an unused file to its uploader alone, by a link that lives 60 seconds', async () => {
    await server.setTime('2027-03-01T09:00:00Z');
    const { admin, hire } = await server.createCompany();
    const person = await hire();
    const { fileId } = await person.upload(await samplePhoto());
    const other = await admin.upload(await samplePhoto());
    await assertRefused(admin.try.get(`/files/${fileId}/link`), 404);

    const { url } = await person.get(`/files/${fileId}/link`);
    assert.equal((await server.anonymous.try.get(url)).status, 200);
    for (const changed of [
      url.replace(fileId, other.fileId),
      url.replace('expires=1', 'expires=2'),
      url.split('?')[0],
    ]) {
      await assertRefused(server.anonymous.try.get(changed), 404);
    }
    await server.setTime('2027-03-01T09:01:01Z');
    await assertRefused(server.anonymous.try.get(url), 404);
  });

  it('stores a resent upload once', async () => {
    const { admin } = await server.createCompany();
    const photo = await samplePhoto();
    const before = await storedFiles();
    const answers = await Promise.all(
      [1, 2, 3].map(() => admin.upload(photo, 'a.jpg', '/files', { 'idempotency-key': 'once' })),
    );
    assert.equal(new Set(answers.map(({ fileId }) => fileId)).size, 1);
    assert.equal(await storedFiles(), before + 1);
  });
});
