import { bufferOf } from '../bytes';
import { find } from './search';

/** What a block is, where its content is not read out. */
export type Extra =
  | 'thumbnail'
  | 'layer'
  | 'text'
  | 'credentials'
  | 'editing'
  | 'unknown'
  | 'density'
  | 'padding';

export const credentialExtras = (manifest: Uint8Array): Extra[] =>
  find(manifest, 'c2pa.thumbnail') < 0
    ? ['credentials']
    : ['credentials', 'thumbnail'];

export const photoshopExtras = (block: Uint8Array): Extra[] => {
  const resources = bufferOf(block).toString('latin1');
  if (/8BIM\x04[\x09\x0c]/.test(resources)) return ['editing', 'thumbnail'];
  // Other programs write the resources for IPTC and its digest too.
  return /8BIM(?!\x04[\x04\x25])/.test(resources) ? ['editing'] : [];
};
