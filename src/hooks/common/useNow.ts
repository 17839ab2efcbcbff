import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time in milliseconds, updated on each full minute and on return to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleUpdate() {
      timeoutId = setTimeout(updateNow, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    }

    function updateNow() {
      clearTimeout(timeoutId);
      setNow(Date.now());
      scheduleUpdate();
    }

    scheduleUpdate();
    // Timers pause while the app is in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, []);

  return now;
}
