const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Saves Node's networking before jest-expo replaces it with stubs; `setup.js` restores it. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = {
      fetch,
      Blob,
      FormData,
      Headers,
      ReadableStream,
      Request,
      Response,
      TextDecoder,
      URL,
    };
  }
};
