const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Compiles the Tailwind classes as Metro does, so that tests can assert styles. */
module.exports = function compileStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: 'android' },
      stdio: 'pipe',
    }
  );
  process.env.COMPILED_STYLES = JSON.stringify(
    cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 })
  );
};
