import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { serverUrl } from '../services/api/client';
import { TABS } from './directory';

const SCHEME = 'leaveclaims://';
const BASE_PATH = '/app';
const LEADING_BASE = new RegExp(`^/?${BASE_PATH.slice(1)}(?=[/?]|$)`);

const pathsOf = (entries) =>
  Object.fromEntries(entries.map(({ name, path, parse }) => [name, { path, parse }]));

const configFor = ({ everyTab, everyScreen }) => ({
  screens: { [TABS]: { screens: pathsOf(everyTab) }, ...pathsOf(everyScreen) },
});

const stackOf = (routes) => ({ index: routes.length - 1, routes });

function startRoute({ start, tabs }, tabName, params) {
  if (start !== TABS) return { name: start };
  const { name } = tabs.find((tab) => tab.name === tabName) ?? tabs[0];
  return { name: TABS, state: { routes: [{ name, params }] } };
}

/** The stack that shows a screen with a way back: its tab, then its parents, then itself. */
function stackTo(directory, { name, params }) {
  const screen = directory.screens.find((entry) => entry.name === name);
  if (!screen) return [startRoute(directory, name, params)];
  if (name === directory.start) return [{ name, params }];
  const parent = screen.parent ?? (screen.path?.startsWith('admin/') ? 'AdminConsole' : screen.tab);
  return [...stackTo(directory, { name: parent }), { name, params }];
}

/** The navigation state for a link. One that needs a sign-in is kept as the sign-in screen's `next`. */
export function stateForLink(directory, link) {
  const path = link.replace(LEADING_BASE, '');
  if (/^\/?$/.test(path)) return stackOf([startRoute(directory)]);

  const parsed = getStateFromPath(path, configFor(directory));
  const route = parsed && findFocusedRoute(parsed);
  const isRoute = ({ name }) => name === route?.name;
  if ([...directory.tabs, ...directory.screens].some(isRoute)) return stackOf(stackTo(directory, route));
  if (!directory.signedIn) return stackOf([{ name: 'SignIn', params: route && { next: path } }]);
  if (route?.name === 'SignIn') return stateForLink(directory, route.params?.next ?? '');
  return stackOf(stackTo(directory, { name: 'NotFound' }));
}

/** Where to go when someone signs in or out. A session that expired resumes on its screen, for its owner. */
export function stateAfterSessionChange(directory, lastState, { expired, isSomeoneElse }) {
  if (isSomeoneElse) return stateForLink(directory, '');
  const lastLink = expired
    ? getPathFromState(lastState, configFor(directory))
    : lastState.routes.find(({ name }) => name === 'SignIn')?.params?.next;
  return stateForLink(directory, lastLink ?? '');
}

export const linkingFor = (directory) => ({
  prefixes: [SCHEME, 'https://*'],
  // Another server's one-time code must not be sent to the one in use.
  filter: (url) => url.startsWith(SCHEME) || url.startsWith(`${serverUrl()}/`),
  getStateFromPath: (link) => stateForLink(directory, link),
  getPathFromState: (state) => BASE_PATH + getPathFromState(state, configFor(directory)),
  // With no action, a link replaces the whole stack, and so brings its way back with it.
  getActionFromState: () => undefined,
});
