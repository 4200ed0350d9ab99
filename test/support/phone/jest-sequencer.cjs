const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * Starts with one acceptance file per preset. With an empty cache the two workers then transform
 * the app once for each platform, instead of both transforming it for the same one.
 */
module.exports = class PlatformSequencer extends Sequencer {
  async sort(tests) {
    const sorted = await super.sort(tests);
    const firstPath = sorted.find(({ path }) => path.includes('.acceptance.'))?.path;
    const isFirst = ({ path }) => path === firstPath;
    return [...sorted.filter(isFirst), ...sorted.filter((test) => !isFirst(test))];
  }
};
