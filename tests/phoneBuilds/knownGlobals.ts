const names = (list: string) => list.trim().split(/\s+/);

export const builtIntoHermes = names(`
  globalThis undefined NaN Infinity eval isNaN isFinite parseInt parseFloat
  escape unescape encodeURI encodeURIComponent decodeURI decodeURIComponent
  Object Function Array String Number Boolean Symbol BigInt Date RegExp Math
  JSON Map Set WeakMap WeakSet WeakRef Promise Proxy Reflect
  Error AggregateError EvalError RangeError ReferenceError SyntaxError
  TypeError URIError ArrayBuffer DataView Int8Array Int16Array Int32Array
  Uint8Array Uint8ClampedArray Uint16Array Uint32Array Float32Array
  Float64Array BigInt64Array BigUint64Array TextEncoder atob btoa
`);

const core = 'react-native/Libraries/Core';

/** By the installed file that defines them, which the test reads. */
export const installedAtStart = {
  [`${core}/setUpGlobals.js`]: names('window self process'),
  [`${core}/setUpAlert.js`]: names('alert'),
  [`${core}/setUpNavigator.js`]: names('navigator'),
  [`${core}/setUpPerformance.js`]: names('performance'),
  [`${core}/setUpRegeneratorRuntime.js`]: names('regeneratorRuntime'),
  [`${core}/setUpTimers.js`]: names(`
    setImmediate clearImmediate queueMicrotask
    requestIdleCallback cancelIdleCallback
  `),
  [`${core}/setUpXHR.js`]: names(`
    fetch Headers Request Response XMLHttpRequest FormData Blob File FileReader
    AbortController AbortSignal
  `),
  'react-native/ReactCommon/react/runtime/TimerManager.cpp': names(`
    setTimeout clearTimeout setInterval clearInterval
    requestAnimationFrame cancelAnimationFrame
  `),
  'react-native/ReactCommon/react/renderer/uimanager/UIManagerBinding.cpp':
    names('nativeFabricUIManager'),
  '@react-native/js-polyfills/console.js': names('console'),
  '@react-native/js-polyfills/error-guard.js': names('ErrorUtils'),
  'metro-runtime/src/polyfills/require.js': names('__r'),
  'expo/src/winter/runtime.native.ts': names(
    'URL URLSearchParams TextDecoder DOMException structuredClone',
  ),
  'expo/virtual/streams.js': names(
    'ReadableStream WritableStream TransformStream',
  ),
};

/** Globals that a phone lacks, by the owner whose use of them was read and is safe. */
export const harmless = {
  // It defines the first, and tests the global object for the second.
  metro: names('__d nativePerformanceNow'),
  // Inside a try.
  '\0polyfill:external-require': names('expo global require'),
  // Only in a browser.
  'expo-asset': names('Image'),
  'react-native-reanimated': names(
    'document location getComputedStyle HTMLElement MutationObserver jest',
  ),
  // The first is only in a browser; the package defines the second itself.
  'expo-router': names('ResizeObserver REACT_NAVIGATION_DEVTOOLS'),
  // Behind a test on the global object.
  exifr: names('Buffer'),
  jszip: names('MessageChannel'),
  // Only its asynchronous calls start a worker, and the app makes none.
  fflate: names('Worker postMessage'),
  // Only when it writes a PNG, which pdf-lib never does.
  '@pdf-lib/upng': names('UZIP'),
};
