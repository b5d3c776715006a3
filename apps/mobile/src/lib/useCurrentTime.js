import { useEffect, useState } from 'react';

/** Returns the current timestamp, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}
