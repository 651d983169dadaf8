module.exports = {
  dependencies: {
    // It only provides Android's foreground service.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
