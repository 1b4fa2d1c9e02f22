// exifr throws as it loads where there is a navigator with no user agent, as in
// React Native.
if (typeof navigator === 'object' && !navigator.userAgent) {
  Object.defineProperty(navigator, 'userAgent', {
    value: '',
    configurable: true,
    writable: true,
  });
}
