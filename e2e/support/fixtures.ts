import { test as baseTest, expect } from '@playwright/test';
import { createPreviewApp } from '../../server/dev/preview-app';
import { findDisallowedLogLines } from '../../server/test/support/log-allowlist';
import { startTestServer } from '../../server/test/support/test-server';
import { signIn } from './actions';

/** Monday 10:10 in Boston. The server's clock is frozen there, and each phone's starts there. */
const START_TIME = '2027-02-01T15:10:00Z';

/** Gives the page an iPhone's safe areas and the phone's text size setting. */
async function emulatePhone(page, textScale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 54, bottom: 24 } });
  // Icons, avatars and the tab bar do not scale on a phone either.
  const css = `
    html, input, textarea { text-size-adjust: ${textScale * 100}% !important }
    [role=tablist], [data-testid=avatar], [style*=ionicons] { text-size-adjust: 100% !important }`;
  await page.addInitScript((text) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(text);
    document.adoptedStyleSheets.push(sheet);
  }, css);
}

export const test = baseTest.extend({
  textScale: [1, { option: true }],

  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer(createPreviewApp);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** The real server, with empty tables. */
  server: async ({ workerServer }, provide) => {
    await workerServer.resetState();
    workerServer.clock.setTime(START_TIME);
    await provide(workerServer);
    expect(findDisallowedLogLines(workerServer.logLines)).toEqual([]);
  },

  /**
   * Opens the app on a new phone and returns its page, signed in when `user` is given.
   * `parameters` are the preview's query parameters; other options go to the browser context.
   */
  openApp: async ({ browser, server, textScale }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (user?, { parameters, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.clock.setSystemTime(server.clock.getCurrentTime());
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await emulatePhone(page, textScale);
      await page.goto(`/?${new URLSearchParams({ api: server.url, ...parameters })}`);
      if (user) {
        await signIn(page, server, user.email);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
