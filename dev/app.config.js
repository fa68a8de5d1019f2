const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { ...expo.android, adaptiveIcon: undefined },
  // Expo Go and the browser preview apply no config plugins.
  plugins: [],
};
