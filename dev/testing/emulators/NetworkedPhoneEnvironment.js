const { TestEnvironment } = require('jest-environment-node');

/** Resolves Firebase's Node builds, and keeps Node's fetch, which the Expo preset replaces. */
module.exports = class NetworkedPhoneEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
