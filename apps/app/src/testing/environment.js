const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

/** Keeps Node's networking at hand for setup.ts, since the Expo preset replaces it with mocks. */
module.exports = class NetworkedEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);

    this.global.nodeNetworking = {
      fetch,
      Headers,
      Request,
      Response,
      FormData,
      AbortController,
      AbortSignal,
      URL,
      URLSearchParams,
      WebSocket,
    };
  }
};
