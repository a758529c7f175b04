const { TestEnvironment } = require('jest-environment-node');

/**
 * A test's `process.env` is a copy, so setting TZ there changes nothing. This
 * gives tests a way to the real one.
 */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const original = process.env.TZ;
    this.global.setProcessZone = (zone = original) => {
      if (zone === undefined) delete process.env.TZ;
      else process.env.TZ = zone;
    };
  }
};
