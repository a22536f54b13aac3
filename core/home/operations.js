import { setupSection } from './setup.js';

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
      Object.assign({ today: ctx.today }, ...(await Promise.all(sections.map((read) => read(ctx))))),
  };
}
