import { signIn, test as base } from './fixtures.js';
import { leaveScene } from '../../sample/leave.js';

const NOW = '2027-02-01T01:00:00Z';

export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

// Screens underneath the top one stay in the page, hidden.
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).last();

/** Adds `scene`, a `leaveScene`, and `open(person, path)`, which signs in with the browser's date set alike. */
export const test = base.extend({
  scene: async ({ server }, use) =>
    use(
      await leaveScene(server, {
        now: NOW,
        type: { defaultDays: 10, carryCapDays: 5, carryExpiresOn: '03-31' },
      }),
    ),
  async open({ page }, use) {
    await page.clock.setSystemTime(NOW);
    await use((person, path) => signIn(page, person, path));
  },
});
