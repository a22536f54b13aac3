// The phone's own upload path, which the stand-in's adapter bypasses. Only the native task is played here.
import { File } from 'expo-file-system';
import { LIMITS } from '../../../core/common/limits';
import { setToken } from '../../services/api/client';
import { uploadFile } from '../../services/files';
import { fileFromBytes } from '../../services/files/deviceFiles';

let task;
const file = fileFromBytes(new Uint8Array(100), { name: 'staff.csv', mediaType: 'text/csv' });

beforeEach(() => {
  jest.useFakeTimers();
  setToken('secret');
  jest.spyOn(File.prototype, 'upload').mockImplementation(
    (url, options) =>
      new Promise((resolve, reject) => {
        options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        const answer = (status, body) => resolve({ status, headers: {}, body: JSON.stringify(body) });
        task = { url, ...options, answer, reject };
      }),
  );
});
afterEach(() => jest.useRealTimers());

test('a slow upload goes on for as long as it moves', async () => {
  const onProgress = jest.fn();
  const upload = uploadFile(file, { url: '/employees/import', params: { dryRun: true }, onProgress });
  for (let bytesSent = 10; bytesSent <= 100; bytesSent += 10) {
    await jest.advanceTimersByTimeAsync(14_000);
    task.onProgress({ bytesSent, totalBytes: 100 });
  }
  task.answer(200, { rows: [] });

  expect(await upload).toEqual({ rows: [] });
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(task).toMatchObject({ url: 'http://localhost/employees/import?dryRun=true', fieldName: 'file' });
  expect(task.headers.Authorization).toBe('Bearer secret');
  expect(task.headers).not.toHaveProperty('Content-Type');
});

test('a file over the limit is refused without being sent', async () => {
  File.prototype.upload.mockClear();
  await expect(uploadFile({ ...file, size: LIMITS.adminFileBytes + 1 })).rejects.toMatchObject({
    status: 413,
    message: 'This file is over the limit of 200 MB.',
  });
  expect(File.prototype.upload).not.toHaveBeenCalled();
});

test.each([
  ['stalls', () => jest.advanceTimersByTime(15_000), { status: 0, code: 'timeout' }],
  ['loses the network', () => task.reject(new Error('No route')), { status: 0, code: 'offline' }],
  [
    'is refused',
    () => task.answer(413, { error: { code: 'too_large' } }),
    { status: 413, code: 'too_large' },
  ],
  ['is cancelled', (controller) => controller.abort(), { code: 'cancelled' }],
])('an upload that %s', async (_, happen, error) => {
  const controller = new AbortController();
  const upload = uploadFile(file, { signal: controller.signal });
  // The upload starts a moment later. Acting before then would leave it waiting on a fake clock for ever.
  await jest.advanceTimersByTimeAsync(0);
  happen(controller);
  await expect(upload).rejects.toMatchObject(error);
});
