import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin, type Rolldown} from 'vite';
import {lazyImports, worklets} from './babelPlugins.mts';

// Libraries ship their browser code in `.web` files. Our own code has none.
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

/**
 * Each module runs inside a function, away from the entry's chunk. Chromium
 * parses a chunk again if its top level catches an error, as libraries do
 * when they start.
 */
export const output: Rolldown.OutputOptions = {
  strictExecutionOrder: true,
  // One wide character would double the memory that a chunk's text takes.
  charset: 'ascii',
  codeSplitting: {
    groups: [
      {name: 'libraries', test: /node_modules/, tags: ['$initial']},
      {name: 'app', test: /[\\/](src|assets)[\\/]/},
    ],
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
  plugins: [react(), worklets, lazyImports, panelAddress],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {
    outDir: '../out/preview',
    emptyOutDir: true,
    // A patch that is earned with the network off still has its cloth.
    assetsInlineLimit: file => file.includes('assets/patches/') || undefined,
    rolldownOptions: {
      input: ['index.html', 'panel.html'].map(
        page => `${import.meta.dirname}/${page}`,
      ),
      output,
    },
  },
}));
