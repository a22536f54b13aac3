import { setupSection } from './setup.js';

function joinSections(sections) {
  const home = {};
  for (const section of sections) {
    const clash = Object.keys(section).find((key) => Object.hasOwn(home, key));
    if (clash) throw new Error(`Two Home sections give "${clash}".`);
    Object.assign(home, section);
  }
  return home;
}

/** Home is one request, to which each feature adds its own keys. */
export function homeOperation(featureSections) {
  const sections = [...featureSections, setupSection];
  return {
    feature: 'home',
    method: 'GET',
    path: '/home',
    summary: 'All that Home shows',
    access: 'employee',
    run: async (ctx) =>
      joinSections([{ today: ctx.today }, ...(await Promise.all(sections.map((read) => read(ctx))))]),
  };
}
