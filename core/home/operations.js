import { setupSection } from './setup.js';

function joinSections(sections) {
  const home = {};
  for (const [key, value] of sections.flatMap(Object.entries)) {
    if (Object.hasOwn(home, key)) throw new Error(`Two Home sections give "${key}".`);
    home[key] = value;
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
