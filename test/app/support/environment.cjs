const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const { WebSocket } = require('ws');

/** jest-expo replaces `fetch` with a stub. This environment passes Node's network clients into the sandbox. */
module.exports = class NetworkEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeTransport = { fetch, WebSocket };
  }
};
