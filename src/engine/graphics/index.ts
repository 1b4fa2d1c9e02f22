export { compressGraphic } from './compressGraphic';
export { encodeBilevelPng } from './indexedPng';
