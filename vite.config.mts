import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// Libraries ship their browser code as `.web.*` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// A service worker keeps the app's files, so that it opens with no connection.
const offlineApp = () =>
  VitePWA({
    injectRegister: false,
    manifest: {
      name: 'Roadstead',
      short_name: 'Roadstead',
      theme_color: '#1565C0',
      background_color: '#0F172A',
      icons: [{ src: 'icon.png', sizes: '512x512', type: 'image/png' }],
    },
    workbox: {
      globPatterns: ['**/*.{js,mjs,css,html,json,ttf,png,svg}'],
      clientsClaim: true,
      skipWaiting: true,
      sourcemap: false,
    },
  });

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: '/app/',
  publicDir: resolve('web/public'),
  cacheDir: resolve('.cache/vite'),
  plugins: [react(), offlineApp()],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: resolve('dist/web'),
    emptyOutDir: true,
    sourcemap: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
  },
}));
