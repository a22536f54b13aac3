import { screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS, toInstant } from '../../../core/common/dates';
import { findEventRow, openAttendance, storedEvents } from '../attendance/helpers';
import { renderApp, startStandIn } from '../support';
import { press } from '../support/claims';
import { idsOf, writeDevice } from './snapshot';

const FIXTURES = join(__dirname, '../../../test/fixtures');
const formats = readdirSync(FIXTURES).filter((name) => name.startsWith('format-'));

describe.each(formats)('a phone that stored %s', (format) => {
  const text = readFileSync(join(FIXTURES, format, 'device.json'), 'utf8');
  const { moment, ids, expected } = JSON.parse(text);
  let standIn;

  const uploaded = async (fileId) =>
    Buffer.from(await standIn.application.services.fileStore.read(fileId)).toString('base64');

  beforeEach(async () => {
    standIn = await startStandIn({ now: toInstant(Date.parse(moment) + HOUR_MS) });
    const withNewId = (stored, [name, id]) => stored.replaceAll(id, idsOf(standIn)[name]);
    await writeDevice(JSON.parse(Object.entries(ids).reduce(withNewId, text)));
  });

  test('sends its queued punch with the selfie, and still shows the refused one', async () => {
    await openAttendance({ isStarted: true });
    expect(await findEventRow('Clocked in')).toHaveTextContent(/Offline/);
    expect(screen.getByText('Clock-in not accepted')).toBeOnTheScreen();
    const events = await storedEvents(standIn.employee);
    expect(events).toMatchObject([{ type: 'in', insideGeofence: true, distanceM: 40 }]);
    expect(await uploaded(events[0].photoFileId)).toBe(expected.punch.selfie);
  });

  test('opens its leave draft, and submits it with the attachment', async () => {
    const { attachment, ...values } = expected.leave;
    await renderApp({ path: '/leave/apply' });
    expect(await screen.findByDisplayValue(values.reason)).toBeOnTheScreen();
    await press('Submit');
    await screen.findByText(/^Waiting for/);
    const [{ id }] = (await standIn.employee.get('/leave/requests')).items;
    const request = await standIn.employee.get(`/leave/requests/${id}`);
    expect(request).toMatchObject({ ...values, leaveTypeId: standIn.leaveType.id });
    expect(await uploaded(request.attachmentId)).toBe(attachment);
  });

  test('opens its claim draft, and submits it with the receipt', async () => {
    const { receipt, ...values } = expected.claim;
    await renderApp({ path: '/claims' });
    await press(new RegExp(standIn.template.name));
    expect(await screen.findByDisplayValue(values.description)).toBeOnTheScreen();
    await press('Submit');
    await screen.findByText('Withdraw claim');
    const [{ id }] = (await standIn.employee.get('/claims')).items;
    const { items } = await standIn.employee.get(`/claims/${id}`);
    expect(items).toMatchObject([values]);
    expect(await uploaded(items[0].receiptFileId)).toBe(receipt);
  });
});
