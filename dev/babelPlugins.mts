import {transformAsync, type PluginItem} from '@babel/core';
import type {Plugin} from 'vite';

/** The files through which a launch would reach the other screens, the course and the engine. */
const GATEWAYS = [
  'src/navigation/Screens.tsx',
  'src/state/play.ts',
  'src/climb/problems.ts',
  'src/climb/sets/',
  'src/course/generators.ts',
  'src/course/lessons.ts',
];

const LAZY_COMMONJS: PluginItem = [
  '@babel/plugin-transform-modules-commonjs',
  {lazy: () => true},
];

async function withBabel(code: string, filename: string, plugin: PluginItem) {
  const output = await transformAsync(code, {
    filename,
    configFile: false,
    sourceMaps: true,
    plugins: [plugin],
  });
  return {code: output?.code ?? code, map: output?.map};
}

/** Without this, animated styles freeze in a production build. */
export const worklets: Plugin = {
  name: 'worklets',
  transform(code, filename) {
    const isOurs = !filename.includes('node_modules');
    return isOurs && code.includes('react-native-reanimated')
      ? withBabel(code, filename, 'react-native-worklets/plugin')
      : undefined;
  },
};

/** Evaluates what a gateway imports at its first use, as Metro does on a phone. */
export const lazyImports: Plugin = {
  name: 'lazy-imports',
  // The dev server has no `require`.
  apply: 'build',
  transform: (code, filename) =>
    GATEWAYS.some(gateway => filename.includes(gateway))
      ? withBabel(code, filename, LAZY_COMMONJS)
      : undefined,
};
