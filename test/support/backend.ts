import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { ROOT } from 'dev/scripts/expo';
import { databaseNamed, dropDatabase, ensureDatabase, query } from 'dev/server/databases';
import { FROM_SOURCE, localEnvironment } from 'dev/server/localApi';
import { startMailCatcher } from 'dev/server/mailCatcher';

/** A throw-away database and a mail catcher, and whatever servers a test starts on them. */
export async function createBackend() {
  const databaseUrl = databaseNamed(`drywake_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(databaseUrl);
  const mail = await startMailCatcher();
  const closers = [];

  const backend = {
    databaseUrl,
    mail,
    closers,
    environment: localEnvironment(databaseUrl, mail),
    sql: (text) => query(databaseUrl, text),

    /** A server in a process of its own, which can be killed. */
    async spawn(environment = {}, command = FROM_SOURCE) {
      const child = spawn(process.execPath, command, {
        cwd: ROOT,
        env: { ...backend.environment, ...environment },
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      });
      const exited = once(child, 'exit');
      const kill = (signal = 'SIGKILL') => (child.kill(signal), exited);
      closers.push(kill);
      const [line] = await Promise.race([once(child.stdout, 'data'), exited]);
      return { url: /http:\S+/.exec(line)[0], child, kill };
    },

    async close() {
      for (const close of closers.reverse()) await close();
      await mail.close();
      await dropDatabase(databaseUrl);
    },
  };
  return backend;
}
