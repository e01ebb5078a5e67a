// Turns Expo's web export into what the server sends. docs/web-and-offline.md describes the result.
import { execSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import {
  SCREEN_SCRIPT_SLOT,
  SERVICE_WORKER_PATH,
  WEB_RELEASE_FILE,
  type WebRelease,
} from '@opinion-spectrum/contract';
import { type BuildOptions, buildSync, transformSync } from 'esbuild';

import { themeVariables } from './theme-variables';

const DIST = 'dist';
const BROWSERS = ['chrome111', 'firefox115', 'safari16.4'];
const FONT_PRELOAD = '<link rel="preload" href="/fonts/inter.woff2" as="font" crossorigin />';

const read = (path: string): string => readFileSync(join(DIST, path), 'utf8');
const write = (path: string, content: string | Buffer): void =>
  writeFileSync(join(DIST, path), content);

function exportedFiles(): string[] {
  const paths = readdirSync(DIST, { recursive: true, encoding: 'utf8' });
  return paths
    .filter((path) => /\.\w+$/.test(path))
    .map((path) => `/${path.replaceAll(sep, '/')}`)
    .sort();
}

function bundle(entry: string, define: BuildOptions['define'] = {}): string {
  const options = { bundle: true, minify: true, target: BROWSERS, define };
  const { outputFiles } = buildSync({
    ...options,
    entryPoints: [`browser/${entry}`],
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

const chunks = exportedFiles()
  .filter((path) => path.endsWith('.js'))
  .map((path) => ({ path, code: read(path) }));

/** Expo names a route's chunk after its file, and several are called index, so go by what it exports. */
function scriptFor(component: string): string {
  const exported = new RegExp(`\\.${component}=`);
  const chunk = chunks.find(({ code }) => exported.test(code));
  if (!chunk) throw new Error(`No chunk of the web build exports ${component}.`);
  return `<script src="${chunk.path}" defer></script>`;
}

function policyFor(inlineScript: string): string {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const origins = dsn ? [new URL(dsn).origin] : [];
  return [
    "default-src 'none'",
    `script-src 'self' 'sha256-${hash('sha256', inlineScript, 'base64')}'`,
    // React Native for Web writes its style sheets as it runs.
    "style-src 'self' 'unsafe-inline'",
    // The picture picker measures the chosen file through a blob address.
    "img-src 'self' data: blob:",
    "font-src 'self'",
    "manifest-src 'self'",
    ["connect-src 'self'", ...origins].join(' '),
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Inlines all that the first paint needs, and asks for the layouts at once instead of one by one. */
function finishPage(inlineScript: string): void {
  const sheets = [
    read('global.css'),
    themeVariables(),
    readFileSync('browser/first-paint.css', 'utf8'),
    readFileSync('browser/opinion-page.css', 'utf8'),
  ];
  const css = transformSync(sheets.join('\n'), {
    loader: 'css',
    minify: true,
    target: BROWSERS,
  }).code;
  const withoutScripts = '<noscript><style>:root{--unfitted:visible}</style></noscript>';
  const layouts = scriptFor('RootLayout') + scriptFor('TabsLayout');

  const edits: [RegExp, (found: string) => string][] = [
    [
      /<link rel="stylesheet" href="\/global.css" \/>/,
      () => `<style>${css}</style>${withoutScripts}${FONT_PRELOAD}`,
    ],
    [/<div id="root"><\/div>/, (root) => `${root}<script>${inlineScript}</script>`],
    [/<script src="[^"]+\/entry-/, (entry) => layouts + SCREEN_SCRIPT_SLOT + entry],
  ];
  let page = read('index.html');
  for (const [place, edit] of edits) {
    if (!place.test(page)) throw new Error(`The exported page has no ${place}.`);
    page = page.replace(place, edit);
  }
  write('index.html', page);
  rmSync(join(DIST, 'global.css'));
}

/** The export makes maps only when SENTRY_AUTH_TOKEN is set. Sentry gets them, and readers do not. */
function moveMapsToSentry(): void {
  const maps = exportedFiles().filter((path) => path.endsWith('.map'));
  if (maps.length === 0) return;
  execSync('sentry-cli sourcemaps upload dist/_expo', { stdio: 'inherit' });
  for (const map of maps) rmSync(join(DIST, map));
}

function writeServiceWorker(): void {
  const all = exportedFiles();
  // Crash reports have nowhere to go offline, and theirs is the largest chunk.
  const files = all.filter(
    (path) => /\.(js|css|woff2|ico)$/.test(path) && !path.includes('/sentry-'),
  );
  const contents = Buffer.concat(all.map((path) => readFileSync(join(DIST, path))));
  const RELEASE = JSON.stringify({
    name: `release-${hash('sha256', contents).slice(0, 16)}`,
    files,
  });
  write(SERVICE_WORKER_PATH, bundle('service-worker.ts', { RELEASE }));
}

async function compress(path: string): Promise<void> {
  const bytes = readFileSync(join(DIST, path));
  write(`${path}.br`, await promisify(brotliCompress)(bytes));
  write(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const inlineScript = bundle('first-paint.ts');
finishPage(inlineScript);
const release: WebRelease = {
  contentSecurityPolicy: policyFor(inlineScript),
  scripts: {
    topics: scriptFor('TopicsScreen'),
    topic: scriptFor('TopicScreen'),
    spectrum: scriptFor('SpectrumScreen'),
  },
};
write(WEB_RELEASE_FILE, JSON.stringify(release));
moveMapsToSentry();
writeServiceWorker();
await Promise.all(
  exportedFiles()
    .filter((path) => /\.(js|css|ico)$/.test(path))
    .map(compress),
);
