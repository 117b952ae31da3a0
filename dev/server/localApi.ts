import type { Grant } from 'drywake-core';
import type { Api } from 'drywake-mobile/types/api';
import type { MailCatcher } from './mailCatcher.ts';

/** Node's arguments for running the API from its source, in the repository's root. */
export const FROM_SOURCE = [
  '--import',
  '@swc-node/register/esm-register',
  'drywake-api/src/main.ts',
];

/** The settings of an API on loopback whose mail goes to the catcher. */
export function localEnvironment(databaseUrl: string, mail: MailCatcher): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    MAIL_FROM: 'Drywake <logbook@drywake.test>',
    AUTH_SECRET: 'for development on loopback only',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Signs in the way a paddler does, reading the code from the catcher. */
export async function signIn(
  api: Api,
  mail: Pick<MailCatcher, 'codeFor'>,
  email: string,
): Promise<Grant> {
  await api.requestCode({ email });
  return api.login({ email, code: mail.codeFor(email) });
}
