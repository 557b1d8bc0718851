import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {transform as svgToJsx} from '@svgr/core';
import {defineConfig, transformWithOxc} from 'vite';
import aliases from '../aliases.js';

// Libraries ship their own browser halves as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const define = {__DEV__: 'true', global: 'globalThis'};

const isOurs = id => !id.includes('node_modules') && !id.startsWith('\0');
const compileJsx = (code, id) =>
  transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}});

const compileWorklets = async (code, filename) =>
  (
    await transformAsync(code, {
      filename,
      configFile: false,
      retainLines: true,
      parserOpts: {plugins: ['jsx']},
      plugins: ['react-native-worklets/plugin'],
    })
  ).code;

/** Does for our files what Metro does on the phone: JSX, worklets and SVG components. */
const appSource = {
  name: 'app-source',
  enforce: 'pre',
  async load(id) {
    if (isOurs(id) && id.endsWith('.svg')) {
      const options = {native: true, plugins: ['@svgr/plugin-jsx']};
      return compileJsx(
        await svgToJsx(await readFile(id, 'utf8'), options),
        id,
      );
    }
  },
  async transform(code, id) {
    if (isOurs(id) && id.endsWith('.js')) {
      const animates = /worklet|reanimated|gesture-handler/.test(code);
      return compileJsx(animates ? await compileWorklets(code, id) : code, id);
    }
  },
  configureServer({middlewares}) {
    middlewares.use((request, _response, next) => {
      request.url = request.url.replace(/^\/(?=\?|$)/, '/dev/index.html');
      next();
    });
  },
};

export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  appType: 'mpa',
  plugins: [appSource],
  define,
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      ...Object.entries(aliases).map(([find, replacement]) => ({
        find,
        replacement,
      })),
    ],
  },
  optimizeDeps: {
    entries: ['dev/*.html', 'dev/**/*.worker.js'],
    include: ['react/jsx-runtime'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}, resolve: {extensions}},
  },
  server: {
    watch: {ignored: ['**/{android,ios,build,test-results}/**']},
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
  },
});
