export { compressGraphic } from './compressGraphic';
export { encodeBilevelPng } from './indexedPng';
export { isTextTooSmall } from './legibility';
