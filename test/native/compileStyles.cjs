const { execFileSync } = require('node:child_process');

/** Compiles the app's Tailwind classes for Android, as Metro does, into `ANDROID_CSS`. */
module.exports = function compileStyles() {
  const config = require.resolve('drywake-mobile/config/tailwind');
  const input = require.resolve('drywake-mobile/global.css');
  process.env.ANDROID_CSS = execFileSync('tailwindcss', ['--config', config, '--input', input], {
    env: { ...process.env, NATIVEWIND_OS: 'android' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
};
