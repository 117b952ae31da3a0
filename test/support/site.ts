import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { ROOT } from 'dev/scripts/expo';
import { FROM_SOURCE, signIn } from 'dev/server/localApi';
import { httpServer } from 'drywake-mobile/platform/httpServer';
import sirv from 'sirv';
import { createBackend } from './backend.ts';

/** The web export of the app, and a real server with the panel, each on a free loopback port. */
export async function startSite() {
  const files = createServer(sirv(join(ROOT, 'dev/dist'), { single: true, ignores: false }));
  await once(files.listen(0, '127.0.0.1'), 'listening');
  const appUrl = `http://127.0.0.1:${files.address().port}`;
  const backend = await createBackend();
  backend.closers.push(() => files.close());
  const { url, child } = await backend.spawn(
    { CORS_ORIGINS: appUrl },
    FROM_SOURCE.with(-1, 'test/support/movableServer.ts'),
  );
  const server = httpServer(url);

  const site = {
    appUrl,
    apiUrl: url,
    aheadMs: 0,
    codeFor: backend.mail.codeFor,
    close: backend.close,
    now: () => Date.now() + site.aheadMs,
    async skip(ms) {
      child.send((site.aheadMs += ms));
      await once(child, 'message');
    },
    async account(email = `${randomUUID().slice(0, 8)}@drywake.test`) {
      return { email, ...server.api.as((await signIn(server.api, site, email)).token) };
    },
  };
  return site;
}
