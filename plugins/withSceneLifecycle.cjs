const { withAppDelegate, withInfoPlist } = require('expo/config-plugins');

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      { UISceneConfigurationName: 'Default', UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ],
  },
};

const CLASS_DECLARATION = 'class AppDelegate: ExpoAppDelegate';
const PROVIDER_PROTOCOL = 'ExpoReactNativeFactoryProvider';
const WINDOW_SETUP_PATTERN = /#if os\(iOS\).*\n\s*window = UIWindow[^#]*#endif\n+/;

function addSceneManifest(config) {
  config.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
  return config;
}

/** Expo's scene delegate creates the window, and starts React Native through PROVIDER_PROTOCOL. */
function updateAppDelegate(config) {
  const { contents } = config.modResults;
  if (contents.includes(PROVIDER_PROTOCOL)) {
    return config;
  }
  if (!contents.includes(CLASS_DECLARATION) || !WINDOW_SETUP_PATTERN.test(contents)) {
    throw new Error(
      `AppDelegate.swift must contain "${CLASS_DECLARATION}" and match ${WINDOW_SETUP_PATTERN}`,
    );
  }
  config.modResults.contents = contents
    .replace(CLASS_DECLARATION, `${CLASS_DECLARATION}, ${PROVIDER_PROTOCOL}`)
    .replace(WINDOW_SETUP_PATTERN, '');
  return config;
}

/**
 * An app built with Xcode 27 terminates at launch without the scene life cycle. Expo's template
 * adopts it from SDK 58, which makes this plugin unnecessary.
 */
module.exports = function withSceneLifecycle(config) {
  return withInfoPlist(withAppDelegate(config, updateAppDelegate), addSceneManifest);
};
