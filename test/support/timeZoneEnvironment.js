const { TestEnvironment } = require('jest-environment-node');

const machineZone = process.env.TZ;

/** Gives a test `setTimeZone`. Its own `process.env` is a copy, where setting `TZ` moves no clock. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (machineZone === undefined) delete process.env.TZ;
    else process.env.TZ = machineZone;
    await super.teardown();
  }
};
