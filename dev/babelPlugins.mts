import {
  template,
  transformAsync,
  types,
  type PluginItem,
  type PluginObj,
} from '@babel/core';
import type {Plugin} from 'vite';

/** The files through which a launch would reach the other screens, Reanimated, the course and the engine. */
const GATEWAYS = [
  'src/navigation/Launch.tsx',
  'src/navigation/Screens.tsx',
  'src/components/patches/NewPatches.tsx',
  'src/state/play.ts',
  'src/climb/problems.ts',
  'src/climb/sets/',
  'src/course/generators.ts',
  'src/course/lessons.ts',
];

/** Turns each use of a name imported from our own code into a `require` on the spot. */
const INLINE_REQUIRES: PluginObj = {
  visitor: {
    ImportDeclaration(declaration) {
      const {source, specifiers} = declaration.node;
      const isOurs = source.value.startsWith('.');
      if (isOurs && specifiers.every(each => types.isImportSpecifier(each))) {
        for (const {imported, local} of specifiers) {
          const uses = declaration.scope.getBinding(local.name)?.referencePaths;
          uses?.forEach(use =>
            use.replaceWith(
              template.expression.ast`require(${source}).${imported}`,
            ),
          );
        }
        declaration.remove();
      }
    },
  },
};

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
      ? withBabel(code, filename, INLINE_REQUIRES)
      : undefined,
};
