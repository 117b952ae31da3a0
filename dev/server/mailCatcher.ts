import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Letter {
  to: string;
  code: string;
}

export interface MailCatcher {
  url: string;
  /** Oldest first. */
  letters: Letter[];
  /** Answers every connection with an error, as a mail server in trouble does. */
  refusing: boolean;
  codeFor(address: string): string;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps the sign-in codes and delivers nothing. */
export async function startMailCatcher(onLetter?: (letter: Letter) => void): Promise<MailCatcher> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(catcher.refusing ? new Error('Not now') : undefined),
    async onData(stream, { envelope }, done) {
      const { text = '' } = await PostalMime.parse(await buffer(stream));
      const letter = { to: envelope.rcptTo[0]!.address, code: /\b\d{6}\b/.exec(text)?.[0] ?? '' };
      catcher.letters.push(letter);
      onLetter?.(letter);
      done();
    },
  });
  server.on('error', () => undefined);
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    letters: [],
    refusing: false,
    codeFor: (address) => catcher.letters.findLast(({ to }) => to === address)?.code ?? '',
    close: () => new Promise((closed) => server.close(() => closed())),
  };
  return catcher;
}
