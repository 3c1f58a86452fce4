import path from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

// Without this transform, Reanimated styles do not animate in a production build.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      code: /react-native-reanimated|['"]worklet['"]/,
      id: {
        include: /\.[jt]sx?$/,
        exclude:
          /node_modules\/(?!(@gorhom\/bottom-sheet|react-native-(reanimated|gesture-handler|keyboard-controller))\/)/,
      },
    },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ],
      });
      return { code: result!.code!, map: result!.map };
    },
  },
};

// Lets a build reload offline. It caches no API response, and the dev server has no service worker.
const shellCachePlugin = VitePWA({
  injectRegister: 'script-defer',
  manifest: false,
  workbox: {
    globPatterns: ['**/*.{html,js,css,ttf,png,svg}'],
    // The HEIC decoder is large, and only an upload needs it.
    globIgnores: ['**/heic-to-*.js'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallbackDenylist: [/^\/api\//, /^\/\.well-known\//],
    clientsClaim: true,
    skipWaiting: true,
  },
});

export default defineConfig(({ mode }) => ({
  plugins: [react(), workletsPlugin, shellCachePlugin],
  publicDir: path.join(import.meta.dirname, 'web/public'),
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] } },
  build: {
    rolldownOptions: {
      // The libraries' chunk keeps its hash when only the app changes, so an update skips it.
      output: {
        codeSplitting: {
          groups: [{ name: 'libraries', test: /node_modules/, tags: ['$initial'] }],
        },
      },
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.WEB_PORT ?? 5173),
    strictPort: true,
    // The same layout as the production reverse proxy: the API is under /api.
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
        rewrite: url => url.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
}));
