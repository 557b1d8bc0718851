const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let loading;

// SQLite WASM is an ES module that Jest's sandbox cannot import, so it is loaded here.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.loadSqlite = () =>
      (loading ??= import('@sqlite.org/sqlite-wasm').then(sqlite =>
        sqlite.default(),
      ));
  }
};
