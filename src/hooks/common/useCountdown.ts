import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds that remain of `durationMs`, counted from the first render. */
export function useCountdown(durationMs: number): number {
  const [secondsLeft, setSecondsLeft] = useState(Math.ceil(durationMs / 1000));

  useEffect(() => {
    // Reads the clock on each tick, since timers pause while the app is in the background.
    const endTime = Date.now() + durationMs;
    const intervalId = setInterval(
      () => setSecondsLeft(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [durationMs]);

  return secondsLeft;
}
