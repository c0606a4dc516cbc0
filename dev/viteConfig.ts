import {transformAsync} from '@babel/core';
import {resolve} from 'node:path';
import type {InlineConfig, Plugin} from 'vite';

const ROOT = resolve(__dirname, '..');

/** The libraries keep their browser code in `.web` files. */
const EXTENSIONS = [
  '.web.js',
  '.web.mjs',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const OUR_CODE = /\/src\/.*\.tsx?$/;
const ANIMATING_LIBRARIES =
  /(reanimated|gesture-handler|bottom-sheet)\/lib\/.*\.js$/;

/** Reanimated learns what an animated style depends on from its Babel plugin. */
const worklets = (id: RegExp): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id,
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)['"]/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: ROOT,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
});

export interface DevBackend {
  address: string;
  /** Whether it takes uploads, and doesn't only serve the engine. */
  takesUploads: boolean;
}

export async function viteConfig(
  backend: DevBackend,
  mode: 'development' | 'production',
): Promise<InlineConfig> {
  const {default: react} = await import('@vitejs/plugin-react');
  const {default: svgr} = await import('vite-plugin-svgr');
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    __TAKES_UPLOADS__: String(backend.takesUploads),
  };
  return {
    mode,
    define,
    configFile: false,
    root: __dirname,
    appType: 'mpa',
    publicDir: resolve(ROOT, 'src/assets/reciter'),
    plugins: [
      react(),
      svgr({include: '**/*.svg'}),
      worklets(OUR_CODE),
      worklets(ANIMATING_LIBRARIES),
    ],
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      entries: ['*.html', 'ports/*.worker.ts'],
      rolldownOptions: {
        plugins: [worklets(ANIMATING_LIBRARIES)],
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    worker: {format: 'es'},
    server: {
      proxy: {
        '/api': {
          target: backend.address,
          rewrite: path => path.replace(/^\/api/, ''),
        },
      },
    },
    build: {
      outDir: resolve(ROOT, 'build/browser'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        checks: {bundlerTimings: false},
        input: ['index.html', 'app.html'].map(page => resolve(__dirname, page)),
      },
    },
  };
}
