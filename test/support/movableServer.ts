import { startServer } from 'drywake-api/server';
import { readSettings } from 'drywake-api/settings';

// The API as a program whose parent sets how far ahead its clock is.
let aheadMs = 0;
process.on('message', (ms) => process.send((aheadMs = ms)));
process.on('disconnect', () => process.exit());
const server = await startServer(readSettings(process.env), {
  now: () => new Date(Date.now() + aheadMs),
});
console.log(await server.getUrl());
