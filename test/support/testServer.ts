import { randomUUID } from 'node:crypto';
import { signIn } from 'dev/server/localApi';
import { startServer } from 'drywake-api/server';
import { readSettings } from 'drywake-api/settings';
import { httpServer } from 'drywake-mobile/platform/httpServer';
import { afterAll, beforeAll } from 'vitest';
import { createBackend } from './backend.ts';

export const newAddress = () => `${randomUUID()}@drywake.test`;

/** The real server for one test file, on a clock that the tests can put ahead. */
export function setUpServer() {
  const server = {
    aheadMs: 0,
    now: () => new Date(Date.now() + server.aheadMs),

    async start(environment = {}) {
      const nest = await startServer(
        readSettings({ ...server.backend.environment, ...environment }),
        { now: server.now },
      );
      let closing;
      const close = () => (closing ??= nest.close());
      server.backend.closers.push(close);
      const url = await nest.getUrl();
      return { url, close, ...httpServer(url) };
    },

    async paddler(email = newAddress()) {
      const { token, profile } = await signIn(server.api, server, email);
      const send = (route, body, headers) =>
        server.send(route, body, { authorization: `Bearer ${token}`, ...headers });
      return { email, token, userId: profile.userId, send, ...server.api.as(token) };
    },

    /** A request as it is, with none of the app's client around it. */
    async send(route, body, headers = {}) {
      const [method, path] = route.split(' ');
      const isRaw = typeof body === 'string' || body instanceof Uint8Array;
      const response = await fetch(server.url + path, {
        method,
        headers: { 'content-type': 'application/json', ...headers },
        body: isRaw ? body : JSON.stringify(body),
      });
      return { status: response.status, ...JSON.parse((await response.text()) || '{}') };
    },
  };

  beforeAll(async () => {
    server.backend = await createBackend();
    Object.assign(server, await server.start(), { codeFor: server.backend.mail.codeFor });
  });
  afterAll(() => server.backend.close());
  return server;
}
