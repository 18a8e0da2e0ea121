// Metro bundles all that a library's index exports. These parts are never used by the app or by
// the rest of their library, so metro.config.js leaves them out, in development too.
const UNUSED = {
  'react-native-gesture-handler': [
    /\/components\/(DrawerLayout|GestureButtons|GestureComponents|Swipeable|Text)\./,
    /\/components\/(Pressable|touchables)\//,
  ],
  'react-native-reanimated': [
    /\/layoutReanimation\/defaultAnimations\//,
    /\/layoutReanimation\/defaultTransitions\/(?!index|LinearTransition)/,
    /\/screenTransition\//,
  ],
  'react-native-sortables': [/\/components\/SortableFlex\./, /\/providers\/flex\//],
  'react-native-svg': [/\/elements\/filters\//, /\/xml\./],
};

// Reanimated calls this only in development, and it brings in all of semver.
const DEVELOPMENT_ONLY = /\/react-native-reanimated\/scripts\/validate-worklets-version\./;

function isUnused(filePath, isDevelopment) {
  const path = filePath.replaceAll('\\', '/');
  if (DEVELOPMENT_ONLY.test(path)) return !isDevelopment;
  return Object.entries(UNUSED).some(([library, parts]) => {
    const inside = path.split(`/node_modules/${library}`)[1];
    return inside?.startsWith('/') && parts.some((part) => part.test(inside));
  });
}

module.exports = { UNUSED, isUnused };
