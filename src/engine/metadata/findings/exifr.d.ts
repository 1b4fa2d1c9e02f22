declare module 'exifr/dist/lite.umd.js' {
  export { default } from 'exifr';
}
