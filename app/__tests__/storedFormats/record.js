// Run by scripts/recordFormat.js: uses the app as a person would, then keeps what it left on the phone.
import { fireEvent, screen } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openAttendance } from '../attendance/helpers';
import { pdf, photo, startStandIn } from '../support';
import { attachPhoto, press, startClaim, type } from '../support/claims';
import { idsOf, readDevice } from './snapshot';

const MOMENT = '2031-03-03T08:00:00Z';
const LEAVE = { startDate: '2031-03-10', endDate: '2031-03-12', reason: 'Visiting Zoë' };
const CLAIM = { amount: '12.50', description: 'Taxi to the café' };

/** Selfies become a rule while a punch without one waits. */
async function leaveRefusedPunch() {
  const app = await openAttendance({ isStarted: true });
  await app.setOnline(false);
  await press('Clock In');
  await screen.findByText('Queued');
  await app.admin.patch('/settings', { selfieRequired: true });
  await app.setOnline(true);
  await screen.findByText('Clock-in not accepted');
}

async function leaveDraftsAndQueuedPunch() {
  const app = await openAttendance({ isStarted: true });
  await app.navigate('Claims');
  await startClaim(app.template.name);
  await type('Amount', CLAIM.amount);
  await type('Description', CLAIM.description);
  // Unsent, so that the only copy of each file is the phone's.
  app.fail(500, { route: 'POST /files' });
  await attachPhoto(app, photo({ text: 'receipt' }));

  await app.restart({ path: '/leave/apply' });
  fireEvent(await screen.findByLabelText('Start date'), 'change', LEAVE.startDate);
  fireEvent(screen.getByLabelText('End date'), 'change', LEAVE.endDate);
  await type('Reason', LEAVE.reason);
  app.pickNext(pdf({ name: 'Booking.pdf' }));
  await press('Add attachment');
  await press(/Choose a file/);
  await screen.findByLabelText('Remove Attachment');

  await openAttendance({ isStarted: true });
  await screen.findByText('Inside Head Office');
  await app.setOnline(false);
  app.pickNext(photo({ text: 'selfie' }));
  await press('Clock In');
  await screen.findByText('Queued');
}

test('the phone is recorded', async () => {
  const standIn = await startStandIn({ now: MOMENT });
  await leaveRefusedPunch();
  await leaveDraftsAndQueuedPunch();

  const device = await readDevice();
  const kept = (mark) =>
    Object.values(device.files).find((base64) => Buffer.from(base64, 'base64').includes(mark));
  const expected = {
    punch: { selfie: kept('selfie') },
    leave: { ...LEAVE, attachment: kept('Booking') },
    claim: { ...CLAIM, receipt: kept('receipt') },
  };
  expect(Object.keys(device.files)).toHaveLength(3);
  const record = { moment: MOMENT, ids: idsOf(standIn), expected, ...device };
  writeFileSync(join(process.env.FORMAT_FIXTURE, 'device.json'), `${JSON.stringify(record, null, 2)}\n`);
}, 300_000);
