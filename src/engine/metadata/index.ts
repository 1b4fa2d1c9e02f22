export { assertNothingPrivate } from './check/assertNothingPrivate';
export { inspectImage } from './inspectImage';
export { keepOnlyPicture } from './keepOnlyPicture';
export { sniffFormat } from './sniff';
