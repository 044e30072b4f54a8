const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone(name)`, and starts each test in UTC.
 * A test's own `process.env` is a copy, so assigning `TZ` there does not affect `Date`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone('UTC');
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone('UTC');
  }
};

function setTimeZone(name) {
  process.env.TZ = name;
}
