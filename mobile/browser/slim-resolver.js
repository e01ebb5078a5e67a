const { readFileSync } = require('node:fs');
const path = require('node:path');

const { SLIM_RULES } = require('./slim-rules');

const LEFT_OUT = { type: 'sourceFile', filePath: require.resolve('./left-out') };

/** The carousel's compiled files carry the phone's copy of each worklet, which its source does not. */
const CAROUSEL = 'react-native-reanimated-carousel';

/** Paper's Babel plugin cannot place the themes, and would fetch them through the whole library. */
const PAPER = {
  index: 'react-native-paper/lib/module/index.js',
  themes: 'react-native-paper/lib/module/styles/themes',
};

const STAR_EXPORT = /(?:export \* from |__exportStar\(require\()['"](.+?)['"]/g;

const withSlashes = (file) => file.replaceAll(path.sep, '/');
const matchedRules = new Set();

/** `export *` copies the names that it finds, so those of a left-out part would be undefined. */
function refuseStarExport(importer, name, { part }) {
  const stars = [...readFileSync(importer, 'utf8').matchAll(STAR_EXPORT)];
  if (stars.some(([, from]) => from === name)) {
    throw new Error(`slim-rules.js cannot leave out ${part}: ${importer} has "export *" of it.`);
  }
}

function slimResolver(context, name, platform) {
  const wanted = name === PAPER.index ? PAPER.themes : name;
  const found = context.resolveRequest(context, wanted, platform);
  if (found.type !== 'sourceFile' || context.dev) return found;
  if (platform === 'web' && name === CAROUSEL) {
    return { ...found, filePath: path.join(found.filePath, '../../../src/index.tsx') };
  }

  const [file, origin] = [found.filePath, context.originModulePath].map(withSlashes);
  const rule = SLIM_RULES[platform]?.find(
    ({ part, importer }) => file.includes(`/node_modules/${part}`) && origin.endsWith(importer),
  );
  if (!rule) return found;
  refuseStarExport(origin, name, rule);
  matchedRules.add(rule);
  return LEFT_OUT;
}

/** Fails a release when a library has moved a part, which would otherwise return unnoticed. */
function checkSlimming({ transformOptions: { platform, dev }, dependencies }) {
  if (dev) return;
  const unmatched = SLIM_RULES[platform].filter((rule) => !matchedRules.has(rule));
  if (unmatched.length > 0) {
    const parts = unmatched.map(({ part }) => part).join(', ');
    throw new Error(`These rules in slim-rules.js match nothing on ${platform}: ${parts}.`);
  }
  const isPaperIndex = (file) => /\/react-native-paper\/(src|lib\/\w+)\/index\./.test(file);
  if ([...dependencies.keys()].map(withSlashes).some(isPaperIndex)) {
    throw new Error('All of Paper is in the bundle. Update PAPER in slim-resolver.js.');
  }
}

module.exports = { checkSlimming, slimResolver };
