module.exports = {
  dependencies: {
    // Android rings through Notifee, and iOS through CallKit.
    'react-native-callkeep': { platforms: { android: null } },
    '@notifee/react-native': { platforms: { ios: null } },
  },
};
