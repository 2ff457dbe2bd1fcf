import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

// Libraries ship their browser code in `.web` files. Our own code has none.
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

/** Without this, animated styles freeze in a production build. */
const worklets: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    const isOurs = !filename.includes('node_modules');
    if (!isOurs || !code.includes('react-native-reanimated')) {
      return undefined;
    }
    const output = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return {code: output?.code ?? code, map: output?.map};
  },
};

const panelAddress: Plugin = {
  name: 'panel-address',
  configureServer(server) {
    const {printUrls} = server;
    server.printUrls = () => {
      printUrls();
      server.config.logger.info(
        `  ➜  Dev panel: ${server.resolvedUrls?.local[0]}panel.html`,
      );
    };
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  base: './',
  plugins: [react(), worklets, panelAddress],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {
    outDir: '../out/preview',
    emptyOutDir: true,
    rolldownOptions: {
      input: ['index.html', 'panel.html'].map(
        page => `${import.meta.dirname}/${page}`,
      ),
    },
  },
}));
