import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { serveSpeechModel } from './speechModelPlugin';

export default defineConfig({
  base: '/wall/',
  build: { sourcemap: true },
  plugins: [
    react(),
    serveSpeechModel(),
    // The service worker lets a wall start without its server.
    VitePWA({
      registerType: 'autoUpdate',
      workbox: {
        globPatterns: ['**/*.{html,js,css,svg,woff2}'],
        // Only a frame with voice control downloads the speech engine, and then keeps it.
        globIgnores: ['**/recognizer.worker-*.js'],
        runtimeCaching: [
          {
            urlPattern: /\/wall\/(speech-model\/|assets\/(recognizer|soundswallower))/,
            handler: 'CacheFirst',
            options: { cacheName: 'speech-engine', expiration: { maxEntries: 20 } },
          },
        ],
      },
      manifest: {
        name: 'Alcove',
        short_name: 'Alcove',
        display: 'fullscreen',
        theme_color: '#121212',
        background_color: '#121212',
        icons: [{ src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' }],
      },
    }),
  ],
});
