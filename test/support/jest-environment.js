const NativeEnvironment = require(require("jest-expo/ios/jest-preset").testEnvironment);

const DEFAULT_TIME_ZONE = "Europe/Berlin";

/** Provides `setTimeZone`. A test's own `process.env` is a copy, on which TZ has no effect. */
module.exports = class TimeZoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = DEFAULT_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone();
  }
};
