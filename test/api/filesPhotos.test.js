import assert from 'node:assert/strict';
import { createCipheriv } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import sharp from 'sharp';
import { LIMITS, MEGABYTE } from '../../core/common/limits.js';
import { holdFiles } from '../../core/files/uses.js';
import { scheduleJob } from '../../core/runtime/jobs.js';
import { assertRefused } from '../../sample/client.js';
import { eventually } from '../../sample/eventually.js';
import { samplePhoto, sampleReceipt } from '../../sample/samples.js';
import { describeOnEachDatabase } from '../support/suite.js';

const HEIC = await readFile(new URL('../fixtures/red-blue.heic', import.meta.url));

const noise = (length) =>
  createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(length));

describeOnEachDatabase('photos', (server, database) => {
  const download = async (person, { fileId }) => person.get((await person.get(`/files/${fileId}/link`)).url);
  async function keyOf(person, bytes) {
    const { fileId } = await person.upload(bytes);
    return (await server.db.selectFrom('files').selectAll().where('id', '=', fileId).executeTakeFirst())
      .contentKey;
  }

  it('gives one key to a picture however it was saved again, within its company', async () => {
    const { admin, hire } = await server.createCompany();
    const colleague = await hire();
    const receipt = await sampleReceipt([40, 25, 52, 31]);
    const key = await keyOf(admin, receipt);
    const copies = await Promise.all(
      [
        sharp(receipt).jpeg({ quality: 40 }),
        sharp(receipt).resize(833).jpeg({ quality: 70 }),
        sharp(receipt).webp({ quality: 60 }),
        sharp(receipt).png(),
        sharp(receipt).rotate(270).withMetadata({ orientation: 6 }),
      ].map((copy) => copy.toBuffer()),
    );
    for (const copy of copies) assert.equal(await keyOf(colleague, copy), key);
    assert.notEqual(await keyOf((await server.createCompany()).admin, copies[0]), key);
  });

  it('tells apart one shop’s receipts that differ by the width of a digit, and blank pictures', async () => {
    const { admin } = await server.createCompany();
    const pictures = await Promise.all([
      ...[31, 32, 33, 34].map((total) => sampleReceipt([40, 25, 52, total])),
      ...[120, 123].map((shade) => samplePhoto({ shade })),
    ]);
    const keys = await Promise.all(pictures.map((picture) => keyOf(admin, picture)));
    assert.equal(new Set(keys).size, pictures.length);
  });

  it('finds copies of receipts that were stored without a likeness', async () => {
    const { admin } = await server.createCompany();
    const receipts = await Promise.all([20, 50].map((total) => sampleReceipt([40, total])));
    const ids = await Promise.all(receipts.map(async (bytes) => (await admin.upload(bytes)).fileId));
    const keysOf = (table, column) =>
      server.db.selectFrom(table).select('contentKey').where(column, 'in', ids).orderBy(column).execute();
    await server.application.write({}, async (ctx) => {
      await holdFiles(ctx, { itemId: ids[0], ownerId: admin.id }, ids);
      await ctx.db.deleteFrom('photoLikenesses').where('fileId', 'in', ids).execute();
      await scheduleJob(ctx, 'measureEarlierPhotos', { afterId: '' }, { key: 'all' });
    });
    const keys = await keysOf('files', 'id');
    await eventually(async () => assert.deepEqual(await keysOf('photoLikenesses', 'fileId'), keys));
    const key = await keyOf(admin, await sharp(receipts[1]).jpeg({ quality: 50 }).toBuffer());
    assert.ok(keys.some(({ contentKey }) => contentKey === key));
  });

  // The rest is the same on both databases, and slow.
  if (database !== 'sqlite') return;

  it('stores HEIC as JPEG, and refuses one that is cut off', async () => {
    const person = await (await server.createCompany()).hire();
    const file = await person.upload(HEIC, 'IMG_0042.HEIC');
    assert.deepEqual([file.name, file.mediaType], ['IMG_0042.jpg', 'image/jpeg']);
    const { data, info } = await sharp(await download(person, file))
      .raw()
      .toBuffer({ resolveWithObject: true });
    const colourOf = (pixel) => [...pixel].map((level) => Math.round(level / 255));
    assert.deepEqual(
      [info.width, info.height, colourOf(data.subarray(0, 3)), colourOf(data.subarray(-3))],
      [98, 64, [1, 0, 0], [0, 0, 1]],
    );
    await assertRefused(person.try.upload(HEIC.subarray(0, -60)), 422, { field: 'file' });
  });

  it('stores a PNG that would swell past the limit as a JPEG within it', async () => {
    const person = await (await server.createCompany()).hire();
    const png = await sharp(noise(4000 * 4000), { raw: { width: 4000, height: 4000, channels: 1 } })
      .toColourspace('b-w')
      .png({ compressionLevel: 0 })
      .toBuffer();
    assert.ok(png.length > 15 * MEGABYTE);
    const { size, mediaType, name } = await person.upload(png, 'scan.png');
    assert.deepEqual([mediaType, name], ['image/jpeg', 'scan.jpg']);
    assert.ok(size <= LIMITS.attachmentBytes);
  });

  it('shrinks a 64-megapixel photo and turns it upright', async () => {
    const { admin } = await server.createCompany();
    const photo = await sharp({ create: { width: 9248, height: 6936, channels: 3, background: 'teal' } })
      .withMetadata({ orientation: 6 })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
    const { width, height, exif } = await sharp(await download(admin, await admin.upload(photo))).metadata();
    assert.deepEqual({ width, height, exif }, { width: 3464, height: 4619, exif: undefined });
  });

  it('refuses a progressive JPEG that would need too much memory, by its header', async () => {
    const { admin } = await server.createCompany();
    const photo = await sharp(await samplePhoto())
      .jpeg({ progressive: true })
      .toBuffer();
    const frame = photo.indexOf('ffc2', 0, 'hex');
    for (const offset of [5, 7]) photo.writeUInt16BE(8000, frame + offset);
    assert.match((await assertRefused(admin.try.upload(photo), 413)).message, /33 megapixels/);
  });

  it('takes a colleague’s photo ahead of one person’s backlog', async () => {
    const { admin, hire } = await server.createCompany();
    const colleague = await hire();
    const [png, selfie] = [
      await sharp(await samplePhoto())
        .png()
        .toBuffer(),
      await samplePhoto(),
    ];
    let done = 0;
    const backlog = Array.from({ length: 60 }, async () => {
      await admin.upload(png);
      done += 1;
    });
    await Promise.race(backlog);
    await colleague.upload(selfie);
    const doneBeforeSelfie = done;
    await Promise.all(backlog);
    assert.ok(doneBeforeSelfie < 30, `${doneBeforeSelfie} went first`);
  });
});
