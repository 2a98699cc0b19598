// Compiles the classes once for a whole run, as Metro does for a phone.
const { execFileSync } = require('node:child_process');
const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const APP_DIR = join(__dirname, '../..');

module.exports = () => {
  mkdirSync(join(APP_DIR, '.expo'), { recursive: true });
  for (const platform of ['ios', 'android']) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
      {
        cwd: APP_DIR,
        env: { ...process.env, NATIVEWIND_OS: platform },
        stdio: 'pipe',
      },
    );
    const styles = cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    });
    // Another run may be reading the file.
    const file = join(APP_DIR, `.expo/styles.${platform}.json`);
    writeFileSync(`${file}.${process.pid}`, JSON.stringify(styles));
    renameSync(`${file}.${process.pid}`, file);
  }
};
