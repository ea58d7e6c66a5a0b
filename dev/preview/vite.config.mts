import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-toast-message publishes JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Compiles the app's worklets, as babel.config.js does for the phone. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code;
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  // dev/stack/main.ts sets both variables.
  const serverPort = Number(process.env.PORT);
  const previewPort = Number(process.env.PREVIEW_PORT);
  // One directory per port lets several previews run at the same time.
  const outputDirectory = `${PROJECT_DIRECTORY}/.output/preview-${previewPort}`;
  const listener = {
    host: '127.0.0.1',
    port: previewPort,
    strictPort: true,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${serverPort}`,
        ws: true,
        rewrite: (url: string) => url.replace(/^\/api/, ''),
      },
    },
  };
  return {
    root: import.meta.dirname,
    cacheDir: `${outputDirectory}/cache`,
    clearScreen: false,
    plugins: [compileWorklets(), react()],
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      outDir: `${outputDirectory}/build`,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: listener,
    preview: listener,
  };
});
