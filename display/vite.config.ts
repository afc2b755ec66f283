import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

export default defineConfig({
  base: '/wall/',
  plugins: [
    react(),
    // The service worker lets a wall start without its server.
    VitePWA({
      registerType: 'autoUpdate',
      workbox: { globPatterns: ['**/*.{html,js,css,svg,woff2}'] },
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
