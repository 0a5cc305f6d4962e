const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. A test's own `process.env` is a copy, so it cannot move the clock. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_start' || name === 'test_done') process.env.TZ = 'UTC';
  }
};
