import { at, fixNear, HEAD_OFFICE } from '../../sample/attendance.js';
import { signIn } from './fixtures.js';

/** Sets the server's clock and the browser's, which then runs on. */
export async function travelTo({ server, page }, moment) {
  await server.setTime(at(moment));
  await page.clock.setSystemTime(at(moment));
}

export async function standAt(page, metres, accuracyM = 10) {
  const { lat, lng } = fixNear(HEAD_OFFICE, metres);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
}

/** A team and Head Office. Nobody can be late, so that no test depends on the hour at which it runs. */
export async function setUpWorkplace({ admin, hireTeam }) {
  await admin.patch('/settings', { workStart: '12:00', graceMinutes: 720 });
  return { ...(await hireTeam()), site: await admin.post('/sites', HEAD_OFFICE) };
}

export async function openAttendance(page, person, metres = 40) {
  await page.context().grantPermissions(['geolocation']);
  await standAt(page, metres);
  await signIn(page, person, 'attendance');
}

/** The history's row for an event that the server holds. */
export const eventRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export const storedEvents = async (person) => (await person.get('/clock-events')).items;
