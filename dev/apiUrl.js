/** The development server runs on the same host as the bundler. */
export function getApiUrl(bundlerUrl) {
  return `http://${new URL(bundlerUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
