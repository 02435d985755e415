const { expo } = require('../app.json');

// Plugins and native identifiers apply only to native builds, which use the root project.
module.exports = {
  ...expo,
  name: 'Stillpaw (dev)',
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icons/icon.png',
  android: {},
  plugins: [],
  web: { favicon: require.resolve('../assets/icons/icon.png') },
};
