import { expect, signIn, test } from './support/fixtures.js';

const PHONE_WIDTHS = [320, 359, 360, 375, 390];

for (const [path, role, name] of [
  ['leave/apply', 'button', /^\w+day \d+ /],
  ['leave/team', 'button', /\d+ away, /],
  ['admin/settings', 'checkbox', /^\w+day$/],
]) {
  test(`the days on /${path} are 44 points wide, and on the screen, on any phone`, async ({
    page,
    company,
  }) => {
    await company.admin.post('/leave/types', {
      name: 'Annual',
      allowHalfDay: true,
      requiresAttachment: false,
    });
    await signIn(page, company.admin, path);
    const days = page.getByRole(role, { name });
    await expect(days.nth(6)).toBeVisible();
    for (const width of PHONE_WIDTHS) {
      await page.setViewportSize({ width, height: 640 });
      const misfits = () =>
        days.evaluateAll((all) =>
          all
            .map((day) => day.getBoundingClientRect())
            .filter((box) => box.width < 44 || box.left < 0 || box.right > window.innerWidth),
        );
      await expect.poll(misfits, `at ${width} px`).toEqual([]);
    }
  });
}
