module.exports = {
  dependencies: {
    // Its iOS code calls the photo library, for which the App Store demands a purpose string. React Native's own Share serves there.
    'react-native-share': { platforms: { ios: null } },
  },
};
