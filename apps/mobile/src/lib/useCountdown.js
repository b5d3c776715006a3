import { useCurrentTime } from './useCurrentTime';

/** Returns the time left until the instant `deadline`, as "14:05 นาที", and updates every second. */
export function useCountdown(deadline) {
  const remainingMs = Date.parse(deadline) - useCurrentTime(1000);
  const seconds = Math.max(0, Math.floor(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')} นาที`;
}
