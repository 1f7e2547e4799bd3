import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { getStyle, injectData, setupAllComponents } from 'react-native-css-interop/test';

/** Applies class names as on a phone, with the CSS that NativeWind compiles for the platform. */
export function setUpNativeStyles() {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
    cwd: path.join(__dirname, '../../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });
  setupAllComponents();
  beforeEach(() => injectData(styles));
}

/** Returns the rendered class names that NativeWind does not compile, or only in part. */
export function listUnsupportedClassNames() {
  const classNames = screen.UNSAFE_root.findAll(() => true)
    .flatMap(({ props }) => [props?.className, props?.contentContainerClassName])
    .flatMap((className) => className?.match(/\S+/g) ?? [])
    .filter((name) => !name.startsWith('lucide'));
  return [...new Set(classNames)].filter((name) => !getStyle(name) || getStyle(name).warnings);
}
