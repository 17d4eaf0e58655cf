const { withPlugins } = require('expo/config-plugins');

const ICON_FONT_PATH = require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf');

/** A head unit draws maneuver icons from a font in the native project. */
module.exports = function withHeadUnitIcons(config) {
  const androidFont = { fontFamily: 'HeadUnitIcons', fontDefinitions: [{ path: ICON_FONT_PATH, weight: 400 }] };
  return withPlugins(config, [['expo-font', { ios: { fonts: [ICON_FONT_PATH] }, android: { fonts: [androidFont] } }]]);
};
