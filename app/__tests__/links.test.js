import { permissionsOf } from '../../core/common/permissions';
import { buildDirectory } from '../navigation/directory';
import { linkingFor, stateAfterSessionChange, stateForLink } from '../navigation/links';
import features from '../navigation/registry';
import account from '../navigation/routes/account';

const SIGNED_OUT = permissionsOf(null);
const EMPLOYEE = permissionsOf({ active: true });
const LEAVER = permissionsOf({ documentsOnly: true });
const CLERK = permissionsOf({ active: true, permissions: ['finance'] });
const ADMIN = permissionsOf({ active: true, role: 'admin' });

const SAMPLE = [
  { tab: { name: 'Home', path: '' } },
  { tab: { name: 'Leave', path: 'leave' }, screens: [{ name: 'Request', path: 'leave/:id' }] },
  { tab: { name: 'Me', path: 'me' } },
  { screens: [{ name: 'Pay', path: 'pay', access: 'documentsOnly' }], menu: [{ screen: 'Pay' }] },
  account,
];

const namesIn = ({ routes }) => routes.map((route) => route.state?.routes[0].name ?? route.name);

test.each([
  [EMPLOYEE, '/app/', ['Home']],
  [EMPLOYEE, '/app/leave/7', ['Leave', 'Request']],
  [EMPLOYEE, 'leave/7', ['Leave', 'Request']],
  [EMPLOYEE, '/app/admin/settings', ['Home', 'NotFound']],
  [EMPLOYEE, '/app/nowhere', ['Home', 'NotFound']],
  [EMPLOYEE, '/app/leave/%E0', ['Home', 'NotFound']],
  [EMPLOYEE, '/app/sign-in', ['Home']],
  [ADMIN, '/app/admin/settings', ['Me', 'AdminConsole', 'Settings']],
  [CLERK, '/app/admin', ['Me', 'AdminConsole']],
  [CLERK, '/app/admin/settings', ['Home', 'NotFound']],
  [LEAVER, '/app/', ['Pay']],
  [LEAVER, '/app/account', ['Pay', 'Account']],
  [LEAVER, '/app/leave', ['Pay', 'NotFound']],
  [SIGNED_OUT, '/app/leave/7', ['SignIn']],
  [SIGNED_OUT, '/app/activate?code=1', ['SignIn', 'Activate']],
])('%j opens %s as %j', (person, link, names) => {
  expect(namesIn(stateForLink(buildDirectory(SAMPLE, person), link))).toEqual(names);
});

test('a link survives sign-in and an expired session, but not a sign-out', () => {
  const [outside, inside] = [SIGNED_OUT, EMPLOYEE].map((person) => buildDirectory(SAMPLE, person));
  const pathOf = linkingFor(inside).getPathFromState;

  const opened = stateAfterSessionChange(inside, stateForLink(outside, '/app/leave/7?year=2027'), {});
  expect(pathOf(opened)).toBe('/app/leave/7?year=2027');

  const expired = stateAfterSessionChange(outside, opened, { expired: true });
  expect(stateAfterSessionChange(inside, expired, {})).toEqual(opened);
  expect(pathOf(stateAfterSessionChange(outside, opened, {}))).toBe('/app/sign-in');
});

describe("the app's own routes", () => {
  const directory = buildDirectory(features, ADMIN);
  const names = [...directory.everyTab, ...directory.everyScreen].map(({ name }) => name);

  test('have unique names, and every row leads to one', () => {
    expect(names).toEqual([...new Set(names)]);
    const rows = features.flatMap(({ menu = [], adminSections = [] }) => [...menu, ...adminSections]);
    expect(rows.filter(({ screen }) => !names.includes(screen))).toEqual([]);
  });

  test.each([...directory.tabs, ...directory.screens])('$name opens at /$path', ({ name, path }) => {
    const state = stateForLink(directory, `/app/${path.replace(/:\w+\??/g, '0a1b')}`);
    expect(namesIn(state).at(-1)).toBe(name);
  });
});
