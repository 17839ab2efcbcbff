import { test as baseTest, expect } from '@playwright/test';
import { createPreviewApp } from '../../server/dev/preview-app';
import { findDisallowedLogLines } from '../../server/test/support/log-allowlist';
import { startTestServer } from '../../server/test/support/test-server';
import { signIn } from './actions';

/** Monday 10:10 in Boston. The server's clock is frozen there, and each phone's starts there. */
const START_TIME = '2027-02-01T15:10:00Z';

/**
 * Mirrors maxFontSizeMultiplier and allowFontScaling in src/, which react-native-web ignores.
 * A later entry overrides an earlier one.
 */
const MAX_TEXT_SCALES = [
  { selector: 'html, input, textarea', maxScale: 2 },
  { selector: '[data-testid=header-text]', maxScale: 1.4 },
  // The character boxes of CodeInput and InviteCard.
  { selector: '[aria-hidden]:has(+ input), [aria-label^="Invite code "]', maxScale: 1.4 },
  // The count on NotificationBell.
  { selector: '[aria-label^=Notifications] + [aria-hidden]', maxScale: 1 },
  { selector: '[role=tablist], [data-testid=avatar], [style*=ionicons]', maxScale: 1 },
  // The preview's input in place of the platform's date and time picker.
  { selector: '[aria-label="Picker value"]', maxScale: 1 },
];

/** Gives the page an iPhone's safe areas and the phone's text size setting. */
async function emulatePhone(page, textScale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 54, bottom: 24 } });
  const css = MAX_TEXT_SCALES.map(
    ({ selector, maxScale }) =>
      `:where(${selector}) { text-size-adjust: ${Math.min(textScale, maxScale) * 100}% !important }`,
  ).join('\n');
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
