import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

let css;

function compileCss() {
  return execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'src/ui/global.css'],
    { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: 'utf8', stdio: 'pipe' },
  );
}

/**
 * Compiles the app's classes as Metro does for a phone. Without this call, jest passes `className`
 * through and applies no style. NativeWind discards the styles before each test.
 */
export function registerNativeStyles() {
  css ??= compileCss();
  setupAllComponents();
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-', '^-(webkit|moz)-'] });
}
