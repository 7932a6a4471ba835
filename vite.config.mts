import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// Libraries ship browser variants of their own files under these extensions.
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const resolvedExtensions = [
  ...extensions.map(extension => `.web${extension}`),
  ...extensions,
];
const moduleTypes = {'.js': 'jsx'} as const;
const alias = {'react-native': 'react-native-web'};

/** Reanimated needs its Babel plugin to find the dependencies of a worklet. */
const compileWorklets = (): Plugin => ({
  name: 'compile-worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        presets: [['@babel/preset-typescript', {onlyRemoveTypeImports: true}]],
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
});

const addContentSecurityPolicy = (apiUrl: string): Plugin => {
  const apiOrigin = new URL(apiUrl).origin;
  const tileUrl = process.env.VITE_TILE_URL;
  const tileOrigin = tileUrl ? new URL(tileUrl).origin : '';
  const content = [
    "default-src 'self'",
    `connect-src 'self' blob: ${apiOrigin} ${apiOrigin.replace('http', 'ws')}`,
    `img-src 'self' blob: data: ${apiOrigin} ${tileOrigin}`,
    `media-src blob: ${apiOrigin}`,
    // The age-check provider's page.
    `frame-src https: ${apiOrigin}`,
    // react-native-web inserts its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return {
    name: 'content-security-policy',
    apply: 'build',
    transformIndexHtml: () => [
      {tag: 'meta', attrs: {'http-equiv': 'Content-Security-Policy', content}},
    ],
  };
};

export default defineConfig(({mode}) => {
  const apiUrl = process.env.CLASP_API_URL ?? 'http://localhost:8000';
  return {
    plugins: [compileWorklets(), addContentSecurityPolicy(apiUrl)],
    publicDir: `${import.meta.dirname}/web/public`,
    define: {
      global: 'globalThis',
      __DEV__: mode === 'development',
      'import.meta.env.CLASP_API_URL': JSON.stringify(apiUrl),
    },
    resolve: {alias, extensions: resolvedExtensions},
    optimizeDeps: {
      rolldownOptions: {moduleTypes, resolve: {extensions: resolvedExtensions}},
    },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
    },
  };
});
