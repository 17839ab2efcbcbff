/** A screen that shows a summary of shared readings drops it within this time of a revocation. */
export const SHARED_DATA_POLL_INTERVAL_MS = 10_000;
