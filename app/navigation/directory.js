import { createContext, useContext } from 'react';

export const TABS = 'Tabs';

const MAY_OPEN = {
  public: () => true,
  signedOut: ({ signedIn }) => !signedIn,
  documentsOnly: ({ signedIn }) => signedIn,
  employee: ({ signedIn, documentsOnly }) => signedIn && !documentsOnly,
  approver: ({ isApprover }) => isApprover,
  admin: ({ isAdmin }) => isAdmin,
};

/** What one person may open, gathered from every feature's routes. */
export function buildDirectory(features, person) {
  const mayOpen = ({ access = 'employee' }) => MAY_OPEN[access](person);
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
    signedIn: person.signedIn,
    everyTab: gather('tab'),
    everyScreen,
    tabs,
    screens,
    menu,
    // Someone without tabs has documents only, and their whole menu fits the rail.
    rail: menu.filter((row) => row.rail || !tabs.length),
    start: tabs.length ? TABS : (menu[0]?.screen ?? 'SignIn'),
    adminSections: gather('adminSections').filter(leadsSomewhere),
    adminHeader: gather('adminHeader')[0],
    backgrounds: gather('background').filter(mayOpen),
  };
}

export const DirectoryContext = createContext(null);

export const useDirectory = () => useContext(DirectoryContext);
