import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import {defineConfig, type Rolldown} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
// Vite compiles only relative imports of its configuration, and the theme is TypeScript.
import {darkColors} from '../../packages/client/src/theme/index.ts';

/**
 * Automatic splitting gives the counter 60 files and a list 15 more, and each request delays the page.
 * A group takes the matching modules and those of their imports that no earlier group has taken.
 */
const CHUNK_GROUPS: Rolldown.CodeSplittingGroup[] = [
  {name: 'main', tags: ['$initial']},
  {
    name: 'controls',
    test: /\b(Badge|Banner|Card|Deferred|DetailList|ErrorState|Field|Form|SearchInput|SegmentedControl|Select|Skeleton|TwoLineCell)\.tsx$/,
  },
  {
    name: 'forms',
    test: /\b(formFields|useSubmitForm|useSchemaResolver)\.tsx?$/,
  },
  {name: 'signIn', test: /\bSignInPage\.tsx$/, entriesAware: true},
  {
    name: 'shell',
    test: /\b(AppRouter|billNumber|itemSelectors|useFormatters|recordSelectors)\.tsx?$/,
  },
  {name: 'dashboard', test: /\bDashboardPage\.tsx$/},
  {name: 'overlays', test: /\b(Dialog|SidebarDialog|ToastViewport)\.tsx$/},
  {name: 'virtualizer', test: /@tanstack\b/},
  {name: 'tables', test: /\b(NewestBillsCard|urlState)\.tsx?$/},
  {name: 'counter', test: /\bCounter(Guard|Page)\.tsx$/},
  {
    name: 'counterDialogs',
    test: /\b((BillDiscount|Counter|ItemForm|Line|Order|QuickAdd|ShiftEntry)Dialog|(BillDone|Customer)Details|orderButtons)\.tsx$/,
  },
  {name: 'charts', test: /\b(DonutRing|HourlyChart|TimelineChart)\.tsx$/},
  // The sign-in page, the dashboard and the counter load only a part of the translations.
  {name: 'shared', minShareCount: 2, test: id => !id.includes('/locales/')},
];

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
  build: {
    reportCompressedSize: false,
    rolldownOptions: {output: {codeSplitting: {groups: CHUNK_GROUPS}}},
  },
});
