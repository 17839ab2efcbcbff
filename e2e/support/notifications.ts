const POLL_INTERVAL_MS = 15_000;

/** Runs the server's due jobs, and advances the phone's clock to its next poll. */
export async function deliverNotifications(page, server) {
  await server.runDueJobs();
  await page.clock.fastForward(POLL_INTERVAL_MS);
}

/** Waits for the first poll, whose notifications are the backlog that produces no notice. */
export function waitForFirstPoll(page) {
  return page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('closed-notice-ids')),
  );
}
