const made = [];

/** Worklets run as plain functions here, so each is noted as it is made. */
export const watchWorklets = () =>
  // eslint-disable-next-line no-extend-native -- the Babel plugin gives no other hook
  Object.defineProperty(Function.prototype, '__closure', {
    configurable: true,
    set(value) {
      Object.defineProperty(this, '__closure', { value, writable: true });
      made.push(this);
    },
  });

// Worklets on a phone, though not in the libraries' builds for Jest.
const ofLibraries = ['scheduleOnRN'];

/** What the new worklets call that their own thread would not have. */
export const strayWorkletCalls = () =>
  made.splice(0).flatMap(({ __closure, __initData }) => {
    const { code = '', location = '' } = __initData ?? {};
    if (location.includes('node_modules')) return [];
    const onItsThread = code
      .replace(/\{[^{}]*\}=this\.__closure/, '')
      .replace(/scheduleOnRN\(\w+/g, '');
    return Object.entries(__closure)
      .filter(([name, value]) => {
        if (ofLibraries.includes(name)) return false;
        // A function that is declared further down was captured as undefined.
        if (value === undefined) return onItsThread.includes(`${name}(`);
        if (typeof value !== 'function' || value.__workletHash) return false;
        return new RegExp(`(?<![.\\w])${name}\\b`).test(onItsThread);
      })
      .map(([name]) => `${name} in ${location}`);
  });
