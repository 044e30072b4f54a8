// A store lives as long as the app's process, so nothing cancels its timeouts, such as the 60 s for
// which RTK Query keeps unused data. Jest's Node environment would wait for them after a test file.
const { clearTimeout } = global;
const timeouts = [];

global.setTimeout = new Proxy(setTimeout, {
  apply(startTimeout, _thisArgument, timeoutArguments) {
    const timeout = startTimeout(...timeoutArguments);
    timeouts.push(timeout);
    return timeout;
  },
});

global.afterAll(() => timeouts.forEach(clearTimeout));
