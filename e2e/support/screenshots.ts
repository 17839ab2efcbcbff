import { seedDatabase } from '../../server/dev/seed/index';
import { test as baseTest, expect } from './fixtures';

export { TEST_LOGINS } from '../../server/dev/seed/test-logins';

const ANIMATION_MS = 500;

/** Like the flows' `test`, with the demo seed in the database. */
export const test = baseTest.extend({
  server: async ({ server }, provide) => {
    await seedDatabase(server.createContext());
    await provide(server);
  },
});

/** Saves screenshots/<project>/<name>.png once loading and animations have finished. */
export async function captureScreen(page, name, { isLoading = false } = {}) {
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }
  await page.waitForTimeout(ANIMATION_MS);
  const directory = test.info().project.name.replace('-', '/');
  await page.screenshot({ path: `${directory}/${name}.png` });
}

export function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}
