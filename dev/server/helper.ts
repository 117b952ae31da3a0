import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Server } from 'drywake-mobile/types/api';
import { messageOf } from 'drywake-mobile/utils/errors';
import type { MailCatcher } from './mailCatcher.ts';
import { rivalsOn } from './rivals.ts';

/** Serves the simulator's controls with the latest sign-in code and with rivals. Gives its address. */
export async function startHelper(
  server: Server,
  mail: MailCatcher,
  appOrigins: string[],
): Promise<string> {
  const enterRivals = rivalsOn(server, mail);
  const helper = createServer(async (request, response) => {
    const { origin = '' } = request.headers;
    if (!appOrigins.includes(origin)) return response.writeHead(403).end();
    response.setHeader('Access-Control-Allow-Origin', origin);
    if (request.url !== '/rivals') return response.end(JSON.stringify(mail.letters.at(-1) ?? null));
    const entered = enterRivals((await text(request)).trim());
    return response.end(
      await entered.then(({ code }) => `The rivals are in race ${code}.`, messageOf),
    );
  });
  await once(helper.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(helper.address() as AddressInfo).port}`;
}
