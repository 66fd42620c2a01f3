import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpApi } from './httpApi';
import { readFailure } from '../../../tests/support/apiFailure';

const PORTAL_PAGE = '<html>Log in to the hotel Wi-Fi</html>';

let server;
afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpApi(`http://127.0.0.1:${server.address().port}`);
}

function startFixedServer(status, body, headers = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return startServer((_, response) => response.writeHead(status, headers).end(text));
}

test("a captive portal's 200 does not acknowledge a push", async () => {
  const api = await startFixedServer(200, PORTAL_PAGE);

  expect(await readFailure(api.pushRecords('token', []))).toEqual({ kind: 'invalidResponse' });
});

test("a captive portal's 200 does not confirm a deletion", async () => {
  const api = await startFixedServer(200, '');

  expect(await readFailure(api.deleteUser('token'))).toEqual({ kind: 'invalidResponse' });
});

test("a captive portal's 401 does not end the session", async () => {
  const api = await startFixedServer(401, PORTAL_PAGE);

  expect(await readFailure(api.pullRecords('token', null, 1))).toEqual({ kind: 'invalidResponse' });
});

test('a rate limit carries its Retry-After', async () => {
  const api = await startFixedServer(429, { code: 'rate_limited' }, { 'Retry-After': '90' });

  const failure = await readFailure(api.requestCode('sam@example.com', 'en'));

  expect(failure).toEqual({ kind: 'rateLimited', retryAfterSeconds: 90 });
});

test('a rate of zero is refused', async () => {
  const api = await startFixedServer(200, { base: 'USD', date: '2026-06-15', rates: { EUR: 0 } });

  expect(await readFailure(api.getRates())).toEqual({ kind: 'invalidResponse' });
});

test('a dropped connection counts as offline', async () => {
  const api = await startServer((request) => request.socket.destroy());

  expect(await readFailure(api.getRates())).toEqual({ kind: 'offline' });
});

test('a response that is still arriving after 8 s times out', async () => {
  const api = await startServer((_, response) => response.write('{'));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const failure = readFailure(api.getRates());
  await once(server, 'request');

  jest.advanceTimersByTime(8000);

  expect(await failure).toEqual({ kind: 'timeout' });
});

test('diagnostics carry no token, even after an authenticated request', async () => {
  const tokens = [];
  const api = await startServer((request, response) => {
    tokens.push(request.headers.authorization);
    response.writeHead(204).end();
  });

  await api.revokeToken('secret');
  await api.sendEvents([{ kind: 'screen', name: 'log' }]);

  expect(tokens).toEqual(['Bearer secret', undefined]);
});
