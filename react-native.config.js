module.exports = {
  dependencies: {
    // On iOS, shares arrive through ios/ShareExtension.
    'react-native-receive-sharing-intent': {platforms: {ios: null}},
  },
};
