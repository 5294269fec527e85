const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Cancels a test file's pending timers at teardown, so that its worker can exit. Libraries leave
 * some: query garbage collection, and Auth's 30 s timeout for a request that has already failed.
 */
module.exports = class TimerClearingEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = new Proxy(this.global[name], {
        apply: (startTimer, _, args) => {
          const timer = startTimer(...args);
          this.timers.push(timer);
          return timer;
        },
      });
    }
  }

  async teardown() {
    this.timers.splice(0).forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
