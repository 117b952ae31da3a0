import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { httpServer } from 'drywake-mobile/platform/httpServer';
import { DATABASE_URL, ensureDatabase } from '../server/databases.ts';
import { startHelper } from '../server/helper.ts';
import { FROM_SOURCE, localEnvironment } from '../server/localApi.ts';
import { startMailCatcher } from '../server/mailCatcher.ts';
import { seedTestAccount } from '../server/seed.ts';
import { TEST_ADDRESS } from '../server/testLogin.ts';
import { EXPO_CLI, EXPO_ENVIRONMENT, ROOT } from './expo.ts';

const PORT = process.env.PORT ?? '3000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const APP_ORIGINS = [`http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`];

function run(folder: string, args: string[], settings: object, stdio: StdioOptions): ChildProcess {
  const env = { ...process.env, ...EXPO_ENVIRONMENT, ...settings };
  const child = spawn(process.execPath, args, { cwd: join(ROOT, folder), env, stdio });
  process.on('exit', () => child.kill());
  return child;
}

/** Starts the mail catcher and the API. Returns the environment variables that hold the app's URLs. */
async function startBackend(): Promise<object> {
  // Seeding consumes a sign-in code of its own, which is not printed.
  let isSeeded = false;
  const mail = await startMailCatcher(({ to, code }) => {
    if (isSeeded) console.log(`Sign-in code for ${to}: ${code}`);
  });
  const settings = {
    ...localEnvironment(DATABASE_URL, mail),
    PORT,
    CORS_ORIGINS: APP_ORIGINS.join(),
  };
  const api = run('.', ['--watch', ...FROM_SOURCE], settings, ['ignore', 'pipe', 'inherit']);
  const apiUrl = /http:\S+/.exec(`${await once(api.stdout!, 'data')}`)?.[0];
  if (!apiUrl) process.exit(1);
  api.stdout!.pipe(process.stdout);

  const server = httpServer(apiUrl);
  await seedTestAccount(server.api, mail);
  mail.letters.length = 0;
  isSeeded = true;
  console.log(`API:    ${apiUrl}  (test login: ${TEST_ADDRESS})`);
  console.log(`Panel:  ${apiUrl}/panel  (building it now)`);
  run('drywake-panel', [EXPO_CLI, 'export', '--platform', 'web'], {}, [
    'ignore',
    'ignore',
    'inherit',
  ]).on('exit', (code) =>
    console.log(code === 0 ? `The panel is ready at ${apiUrl}/panel` : 'The panel did not build.'),
  );
  return {
    EXPO_PUBLIC_DEV_API_URL: apiUrl,
    EXPO_PUBLIC_DEV_HELPER_URL: await startHelper(server, mail, APP_ORIGINS),
  };
}

function doWithoutBackend({ message, code }: NodeJS.ErrnoException): object {
  console.log(`PostgreSQL cannot be used: ${message || code}.
The app runs without it, with no sign-in, sync, races or panel. For those, start PostgreSQL and run:
  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/drywake npm run dev`);
  return {};
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
const settings = await ensureDatabase(DATABASE_URL).then(startBackend, doWithoutBackend);
console.log(`App:    ${APP_ORIGINS[0]}  (the first load takes about a minute)\n`);
run('dev', [EXPO_CLI, 'start', '--web', '--localhost', '--port', APP_PORT], settings, 'inherit').on(
  'exit',
  (code) => process.exit(code),
);
