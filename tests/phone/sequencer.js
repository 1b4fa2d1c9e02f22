const { default: Sequencer } = require('@jest/test-sequencer');

const drawsScreens = ({ path }) => path.includes('/screens/');

/** One test file a platform has Babel transform the screens, which the rest find cached. */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const screens = sorted.filter(drawsScreens);
    const first = screens.filter(
      (test) =>
        test === screens.find(({ context }) => context === test.context),
    );
    const devices = sorted.filter((test) => !drawsScreens(test));
    return [...new Set([...first, ...devices, ...screens])];
  }
};
