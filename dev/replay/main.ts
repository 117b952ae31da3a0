import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseCapture } from './capture.ts';
import { replay } from './replay.ts';

try {
  const { values, positionals } = parseArgs({
    options: { tiles: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error('usage: npm run -s replay -- [--tiles] FILE');
  const text = readFileSync(resolve(process.env.INIT_CWD ?? '', positionals[0]!), 'utf8');
  const { session, tiles } = replay(parseCapture(text));
  for (const line of values.tiles ? tiles : [session]) console.log(JSON.stringify(line));
} catch (error) {
  console.error(`replay: ${(error as Error).message}`);
  process.exitCode = 1;
}
