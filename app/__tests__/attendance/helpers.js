import { act, fireEvent, screen } from '@testing-library/react-native';
import { fixNear, HEAD_OFFICE } from '../../../sample/attendance';
import { device, renderApp, startStandIn } from '../support';

/** The Attendance screen on a Monday morning, once it knows the sites. `isStarted` keeps the test's own stand-in. */
export async function openAttendance({ metres = 40, isStarted = false, as } = {}) {
  if (!isStarted) await startStandIn({ now: '2031-03-03T08:00:00Z' });
  device.setPosition(fixNear(HEAD_OFFICE, metres));
  const app = await renderApp({ as, path: '/attendance' });
  await screen.findAllByText(/^Clocked (in|out)$/);
  return app;
}

export const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

export const findEventRow = (title) => screen.findByRole('button', { name: new RegExp(`^${title}$`) });

export const storedEvents = async (person) => (await person.get('/clock-events')).items;
