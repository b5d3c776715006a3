import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../../apps/server');

export const TEST_DATE = '2027-01-15';

/** Returns the instant of a Bangkok time, by default on Friday 15 January 2027. */
export const parseTime = (time, date = TEST_DATE) => new Date(`${date}T${time}:00+07:00`);

/** Its methods resolve with the response's body, and throw on an error response. */
export function createApiClient(serverUrl, token) {
  async function sendRequest(method, url, body) {
    const response = await fetch(serverUrl + url, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  }

  return {
    get: (url) => sendRequest('GET', url),
    post: (url, body = {}) => sendRequest('POST', url, body),
    put: (url, body) => sendRequest('PUT', url, body),
    patch: (url, body) => sendRequest('PATCH', url, body),
    delete: (url) => sendRequest('DELETE', url),
  };
}

/** The real server with stand-ins for LINE, SMTP and the clock, on a database of its own. */
export class TestServer {
  async start() {
    this.process = spawn('poetry', ['run', 'python', '-m', 'dev.e2e_server'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, TZ: 'UTC' },
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    [this.url] = await once(createInterface(this.process.stdout), 'line');
    this.api = createApiClient(this.url);
  }

  async stop() {
    this.process.stdin.end();
    await once(this.process, 'exit');
  }

  resetData({ time, isSeeded }) {
    return this.api.post('/dev/reset', { time, isSeeded });
  }

  /** Also runs every job that is due by then. */
  setClock(time) {
    return this.api.put('/dev/clock', { time });
  }

  /** Returns an API client with its `user`. `login` is a test login, or any other text for a new user. */
  async signIn(login) {
    const credentials = { idToken: login, accessToken: login };
    const { token, user } = await this.api.post('/auth/line/sessions', credentials);
    return { ...createApiClient(this.url, token), login, token, user };
  }
}
