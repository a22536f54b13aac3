import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { clockEvent } from '../../../sample/attendance';
import { setToken } from '../../services/api/client';
import { keepAttachment, takePhoto } from '../../services/files';
import createClockQueue, { CLOCK_QUEUE } from '../../services/offline/clockQueue';
import employeeStore from '../../services/offline/employeeStore';
import directClient from '../../services/standIn/directClient';
import { device, photo, SEED, startStandIn } from '../support';

const PUNCHES = 1000;
const HOURS_APART_MS = 3 * 3_600_000;

const sometimes = (oneIn, ...values) =>
  fc.constantFrom(...values, ...Array((oneIn - 1) * values.length).fill(null));

const mishaps = fc.record({
  network: sometimes(2, 'offline', 'timeout', 'lostReply', 401, 500),
  networkTimes: fc.integer({ min: 1, max: 3 }),
  storage: sometimes(5, 'setItem', 'removeItem', 'getAllKeys', 'multiGet'),
  restart: sometimes(8, 'before', 'during'),
  hasSelfie: sometimes(20, true),
});

function failOnce(method) {
  AsyncStorage[method].mockImplementationOnce(async () => {
    throw new Error('The storage failed');
  });
}

test('of 1,000 punches through every kind of fault, each that was called queued is stored once, in order', async () => {
  const { handle, employee, fail, setNow } = await startStandIn();
  const { companyCode, password } = SEED;
  const credentials = { companyCode, email: employee.email, password };
  setToken((await directClient(handle).post('/auth/sign-in', credentials)).token);

  const store = employeeStore(employee.id, CLOCK_QUEUE);
  let queue;
  const restart = () => {
    queue?.stop();
    queue = createClockQueue(store);
    return queue.start(() => {});
  };
  await restart();

  const promised = [];
  const outcomes = { synced: 0, queued: 0, unsaved: 0 };
  const isStored = async (id) => (await employee.get('/clock-events?limit=1')).items[0]?.id === id;
  const began = Date.now();
  let selfies = 0;

  for (const [index, mishap] of fc.sample(mishaps, { seed: 5, numRuns: PUNCHES, unbiased: true }).entries()) {
    // The punches span two months, with the server’s clock keeping pace.
    const deviceTime = new Date(began + Math.ceil(index / 2) * HOURS_APART_MS + index * 1000).toISOString();
    setNow(deviceTime);
    const event = clockEvent(promised.length % 2 ? 'out' : 'in', { deviceTime });
    let selfie = null;
    if (mishap.hasSelfie) {
      device.pickNext(photo());
      selfie = await keepAttachment(await takePhoto({ kind: 'selfie' }), employee.id);
    }

    fail(mishap.network, { times: mishap.networkTimes });
    if (mishap.storage) failOnce(mishap.storage);
    if (mishap.restart === 'before') await restart();
    const adding = queue.add(event, selfie);
    if (mishap.restart === 'during') await Promise.all([adding, store.list().then(restart, restart)]);
    const { state } = await adding;
    await queue.sync();

    outcomes[state] += 1;
    // A punch that could not be written may still have arrived, with its reply lost.
    if (state !== 'unsaved' || (await isStored(event.id))) {
      promised.push(event.id);
      if (selfie) selfies += 1;
    }
  }

  fail(null);
  for (let tries = 0; tries < 10; tries += 1) await restart();
  queue.stop();

  const stored = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await employee.get(`/clock-events?limit=200&cursor=${cursor}`);
    stored.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(stored.map(({ id }) => id).reverse()).toEqual(promised);
  expect(stored.filter(({ photoFileId }) => photoFileId)).toHaveLength(selfies);
  expect(await store.list()).toEqual([]);
  expect(outcomes.synced + outcomes.queued + outcomes.unsaved).toBe(PUNCHES);
  expect(Math.min(outcomes.synced, outcomes.queued)).toBeGreaterThan(200);
  expect(outcomes.unsaved).toBeGreaterThan(0);
}, 600_000);
