const DEV_SERVER_PORT = 3000;

/** The development server runs on the same host as Metro. */
export function getDevApiUrl(metroHost: string): string {
  return `http://${metroHost.replace(/:\d+$/, '')}:${DEV_SERVER_PORT}`;
}
