/**
 * Makes `Date.now()`, the app's only source of time, run on from `timestamp`. Jest's and
 * Playwright's fake clocks replace the Date class, which breaks its subclass UTCDate.
 */
export function setDeviceTime(timestamp) {
  globalThis.getRealTime ??= Date.now;
  const offset = timestamp - globalThis.getRealTime();
  Date.now = () => globalThis.getRealTime() + offset;
}
