import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** Does what Metro does for a phone build. Without it, `className` means nothing under Jest. */
export function loadNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css', '--config', 'tailwind.config.ts'],
    { cwd: resolve(__dirname, '../..'), env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
  );
  const styles = cssToReactNativeRuntime(css.toString(), {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-', '^-moz-'],
  });
  injectData(styles);
  return styles;
}
