import { startServer } from './server.ts';
import { readSettings } from './settings.ts';

try {
  const server = await startServer(readSettings(process.env));
  server.enableShutdownHooks([], { useProcessExit: true });
  console.log(`Drywake is listening on ${await server.getUrl()}`);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Drywake cannot start: ${message.split('\n')[0] || code}`);
  process.exit(1);
}
