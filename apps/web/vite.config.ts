import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
// Vite compiles only relative imports of its configuration, and the theme is TypeScript.
import {darkColors} from '../../packages/client/src/theme/index.ts';

export default defineConfig({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [
    react(),
    tailwindcss(),
    VitePWA({
      registerType: 'prompt',
      manifest: {
        id: '/app/',
        name: 'Counterfoil',
        short_name: 'Counterfoil',
        description: 'Billing and stock for shops with many counters.',
        display: 'standalone',
        theme_color: darkColors.button,
        background_color: darkColors.background,
        icons: [
          {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
          {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
          {
            src: 'icon-maskable-512.png',
            sizes: '512x512',
            type: 'image/png',
            purpose: 'maskable',
          },
        ],
      },
      workbox: {
        globPatterns: ['**/*.{html,js,css,svg,wasm}'],
        // Lets the first visit load its lazy pages offline, without a reload.
        clientsClaim: true,
      },
    }),
  ],
  build: {reportCompressedSize: false},
});
