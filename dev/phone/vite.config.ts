import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

// React Native libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Reanimated needs the worklets Babel plugin, which Metro applies on the phone. */
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /react-native-(gesture-handler|reanimated)\/.*\.js$/,
      code: /useAnimatedStyle\(\(|useDerivedValue\(\(/,
    },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
} satisfies Plugin;

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite-phone',
    plugins: [react(), workletsPlugin],
    define,
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        transform: {define},
        plugins: [workletsPlugin],
      },
    },
    build: {reportCompressedSize: false},
  };
});
