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
  // Its layout animations, its phone-only styles, and every animated component but the view.
  /\/react-native-reanimated\/.+\/layoutReanimation\/web\/(animation\/|transition\/|createAnimation|componentUtils|componentStyle|animationsManager)/,
  /\/react-native-reanimated\/.+\/(Keyframe|SharedTransition|ComplexAnimationBuilder|interpolateColor)\.js$/,
  /\/react-native-reanimated\/.+\/css\/native\/(managers|normalization)\//,
  /\/react-native-reanimated\/.+\/component\/(FlatList|Image|ScrollView|Text|PerformanceMonitor)\.js$/,
  /\/react-native-reanimated\/.+\/(culori\/|frameCallback\/|Sensor|hook\/useAnimated(Sensor|Keyboard|ScrollHandler))/,
  /\/react-native-web\/.+\/Animated(FlatList|SectionList)\.js$/,
  /\/react-native-reanimated-carousel\/.+\/Pagination\//,
  // The router's own headers, tab buttons, previews and pages, for which the app has its own.
  /\/expo-router\/.+\/(Header\/Header(SearchBar|BackButton)|BottomTabItem|PlatformPressable|Badge)\.js$/,
  /\/expo-router\/.+\/(Sitemap|Unmatched|HrefPreview|NativeTabTrigger)\.js$/,
  // Ways to build navigation that Expo Router carries and does not use itself.
  /\/expo-router\/.+\/(StaticNavigation|createStaticNavigation|DrawerRouter|standard-navigation\/index)\.js$/,
  /\/expo-router\/.+\/react-navigation\/(core\/get(StateFromPath|PathFromState)|native\/useLinking)\.js$/,
  // Drawing from SVG source text, and transforms given as text.
  /\/react-native-svg\/.+\/(xml|extract\/transform(ToRn)?)\.js$/,
];

/** Expo Router asks for React Native's whole index. The app's own imports do not go through it. */
const WEB_INDEX = /\/react-native-web\/dist\/index\.js$/;
const UNUSED_BY_ROUTER =
  /\/exports\/(\w+List|Touchable\w*|Button|CheckBox|Picker|ProgressBar|Switch|TextInput|Modal|ImageBackground|PanResponder|LayoutAnimation)\//;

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
  const importer = context.originModulePath.replaceAll(path.sep, '/');
  if (isSlimmed && WEB_INDEX.test(importer) && UNUSED_BY_ROUTER.test(file))
    return { type: 'empty' };
  if (!isSlimmed || name !== CAROUSEL) return found;
  return { ...found, filePath: path.normalize(file.replace(CAROUSEL_ENTRY, 'src/index.tsx')) };
}

module.exports = { slimResolver };
