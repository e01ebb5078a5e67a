// Metro bundles all that a library's index names, used or not. A release leaves out these parts.
// Each is the start of a path below node_modules. To use a part, take it off its list.

const under = (folder, ...parts) => parts.map((part) => `${folder}/${part}`);

const EVERYWHERE = [
  // Every translation of zod's messages. It loads English by another path.
  'zod/v4/locales/index.',
  // Sentry's session replay, feedback form, and tracing for other routers and for AI services.
  ...under('@sentry-internal', 'replay/', 'replay-canvas/', 'feedback/'),
  '@sentry/browser/build/npm/esm/prod/feedback',
  '@sentry/react/build/esm/reactrouter',
  '@sentry/core/build/esm/integrations/mcp-server/',
  ...under('@sentry/core/build/esm/tracing', 'anthropic-ai/', 'google-genai/', 'openai/'),
  ...under('@sentry/core/build/esm/tracing', 'langchain/', 'langgraph/', 'vercel-ai/'),
];

const GESTURES = 'react-native-gesture-handler/lib/module';
const REANIMATED = 'react-native-reanimated/lib/module';
const ROUTER = 'expo-router/build';
const NAVIGATION = `${ROUTER}/react-navigation`;
const WEB = 'react-native-web/dist';

const ON_WEB = [
  // The gesture engine that was replaced in version 2.10, and ready-made controls.
  `${GESTURES}/web_hammer/`,
  ...under(`${GESTURES}/components`, 'DrawerLayout', 'Swipeable', 'Pressable/', 'touchables/'),
  ...under(`${GESTURES}/components`, 'GestureButtons', 'GestureComponents', 'Text'),
  // Layout animations, screen transitions, and a check made only in development.
  ...under(REANIMATED, 'layoutReanimation/index.js', 'screenTransition/'),
  ...under(`${REANIMATED}/layoutReanimation/web`, 'animation/', 'animationsManager', 'component'),
  `${REANIMATED}/platform-specific/workletsVersion`,
  // Phone-only styles, colour mixing, sensors, and every animated component but the view.
  ...under(REANIMATED, 'css/native/index.js', 'interpolateColor', 'frameCallback/', 'Sensor'),
  ...under(`${REANIMATED}/hook`, 'useAnimatedSensor', 'useAnimatedKeyboard', 'useAnimatedScroll'),
  ...under(`${REANIMATED}/component`, 'FlatList', 'Image', 'ScrollView', 'Text', 'Performance'),
  'react-native-reanimated-carousel/src/components/Pagination/',
  // The router's own headers, tab buttons, previews and pages, for which the app has its own.
  ...under(`${NAVIGATION}/elements/Header`, 'HeaderSearchBar.js', 'HeaderBackButton.js'),
  ...under(`${NAVIGATION}/elements`, 'PlatformPressable', 'Badge'),
  `${NAVIGATION}/bottom-tabs/views/BottomTabItem`,
  ...under(ROUTER, 'views/Sitemap', 'views/Unmatched', 'link/preview/HrefPreview'),
  `${ROUTER}/native-tabs/NativeTabTrigger.js`,
  // Ways to build navigation that Expo Router carries and does not use itself.
  `${ROUTER}/standard-navigation/index.js`,
  ...under(`${NAVIGATION}/core`, 'StaticNavigation', 'getStateFromPath', 'getPathFromState'),
  ...under(NAVIGATION, 'native/createStaticNavigation', 'native/useLinking', 'routers/Drawer'),
  // Drawing from SVG source text, and transforms given as text.
  ...under('react-native-svg/lib/module', 'xml.js', 'lib/extract/transform'),
  ...under(`${WEB}/vendor/react-native/Animated/components`, 'AnimatedFlat', 'AnimatedSection'),
];

/** Expo Router asks for React Native's whole index. The app's own imports do not go through it. */
const FROM_WEB_INDEX = [
  ...under(`${WEB}/exports`, 'FlatList/', 'SectionList/', 'VirtualizedList/', 'Touchable'),
  ...under(`${WEB}/exports`, 'Button/', 'CheckBox/', 'Picker/', 'ProgressBar/', 'Switch/'),
  ...under(`${WEB}/exports`, 'TextInput/', 'Modal/', 'ImageBackground/'),
  ...under(`${WEB}/exports`, 'PanResponder/', 'LayoutAnimation/'),
];

const ON_PHONES = [
  'react-native-reanimated/src/layoutReanimation/web/',
  'react-native-svg/src/xml.',
];

/** Material Symbols, which only the router's native tabs draw. */
const ON_ANDROID = [`${ROUTER}/native-tabs/utils/materialIconConverter`];

const rules = (parts, importer = '') => parts.map((part) => ({ part, importer }));

exports.SLIM_RULES = {
  web: [...rules([...EVERYWHERE, ...ON_WEB]), ...rules(FROM_WEB_INDEX, `${WEB}/index.js`)],
  ios: rules([...EVERYWHERE, ...ON_PHONES]),
  android: rules([...EVERYWHERE, ...ON_PHONES, ...ON_ANDROID]),
};
