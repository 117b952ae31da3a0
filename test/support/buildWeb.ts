import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { EXPO_CLI, EXPO_ENVIRONMENT, ROOT } from 'dev/scripts/expo';

export const OUTPUT = join(ROOT, 'test/.output');

export function expo(folder, ...args) {
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  return execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: join(ROOT, folder),
    env,
    encoding: 'utf8',
  });
}

/** The production builds that the browser meets: the app on its dev entry, the panel and the API. */
export default function buildWeb() {
  expo('dev', 'export', '--platform', 'web');
  execFileSync('npm', ['run', 'build'], { cwd: ROOT });
}
