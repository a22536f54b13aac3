import { createContext, useContext } from 'react';

export const TABS = 'Tabs';

/**
 * What the holder of these `permissions` may open, gathered from every feature's routes. An entry's `access` is a
 * permission, or `public`, `signedOut` or `documentsOnly`.
 */
export function buildDirectory(features, permissions) {
  const signedIn = permissions.includes('signedIn');
  const states = { public: true, signedOut: !signedIn, documentsOnly: signedIn };
  const mayOpen = ({ access = 'employee' }) => states[access] ?? permissions.includes(access);
  const gather = (part) => features.flatMap((feature) => feature[part] ?? []);

  const everyScreen = features.flatMap(({ tab, screens = [] }) =>
    screens.map((screen) => ({ tab: tab?.name, ...screen })),
  );
  const screens = everyScreen.filter(mayOpen);
  const tabs = gather('tab').filter(mayOpen);
  const leadsSomewhere = (row) =>
    screens.some(({ name }) => name === row.screen) && (!row.access || mayOpen(row));
  const menu = gather('menu').filter(leadsSomewhere);

  return {
    signedIn,
    everyTab: gather('tab'),
    everyScreen,
    tabs,
    screens,
    menu,
    // Someone without tabs has documents only, and their whole menu fits the rail.
    rail: menu.filter((row) => row.rail || !tabs.length),
    start: tabs.length ? TABS : (menu[0]?.screen ?? 'SignIn'),
    adminSections: gather('adminSections').filter(leadsSomewhere),
    adminHeader: gather('adminHeader').find(mayOpen),
    backgrounds: gather('background').filter(mayOpen),
  };
}

export const DirectoryContext = createContext(null);

export const useDirectory = () => useContext(DirectoryContext);
