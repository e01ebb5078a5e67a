// Metro bundles all that a library's index names, used or not. This leaves out the largest unused parts.
const path = require('node:path');

/** zod's index brings every translation of its messages; it loads English by another path. */
const UNUSED = [/\/zod\/v4\/locales\/index\.c?js$/];

/** Take a part off this list before using it, or it will be undefined in a browser. */
const UNUSED_ON_WEB = [
  // The gesture engine that was replaced in version 2.10, and ready-made controls.
  /\/react-native-gesture-handler\/.+\/web_hammer\//,
  /\/react-native-gesture-handler\/.+\/components\/(?!GestureHandlerRootView)/,
  // Entering, exiting and layout presets, screen transitions, and a check made only in development.
  /\/react-native-reanimated\/.+\/(defaultAnimations|defaultTransitions|screenTransition)\//,
  /\/react-native-reanimated\/.+\/workletsVersion\.js$/,
  // Drawing from SVG source text.
  /\/react-native-svg\/.+\/xml\.js$/,
];

/** The carousel's compiled files carry the phone's copy of each worklet, which its source does not. */
const CAROUSEL = 'react-native-reanimated-carousel';
const CAROUSEL_ENTRY = /lib\/(module|commonjs)\/index\.js$/;

/** Paper's Babel plugin cannot place the themes, and would fetch them through the whole library. */
const PAPER = {
  index: 'react-native-paper/lib/module/index.js',
  themes: 'react-native-paper/lib/module/styles/themes',
};

function slimResolver(context, name, platform) {
  const found = context.resolveRequest(
    context,
    name === PAPER.index ? PAPER.themes : name,
    platform,
  );
  if (found.type !== 'sourceFile') return found;
  const file = found.filePath.replaceAll(path.sep, '/');
  const isSlimmed = platform === 'web' && !context.dev;
  const unused = isSlimmed ? [...UNUSED, ...UNUSED_ON_WEB] : UNUSED;
  if (unused.some((part) => part.test(file))) return { type: 'empty' };
  if (!isSlimmed || name !== CAROUSEL) return found;
  return { ...found, filePath: path.normalize(file.replace(CAROUSEL_ENTRY, 'src/index.tsx')) };
}

module.exports = { slimResolver };
