const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const { WebSocket } = require('ws');

module.exports = class PhoneEnvironment extends NativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    // jest-expo replaces `fetch` with a stub, so Node's network clients are passed into the sandbox.
    this.global.nodeTransport = { fetch, WebSocket };
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.#timers.push(timer);
      return timer;
    };
  }

  /** A phone ends the app's process. Here its retry and cache timers would outlive the test file. */
  async teardown() {
    for (const timer of this.#timers) clearTimeout(timer);
    await super.teardown();
  }
};
