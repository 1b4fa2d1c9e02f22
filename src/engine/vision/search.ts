'worklet';

import type { Corners, Rect } from '../picture';
import { findPage } from './detect/findPage';
import type { OpenCv, Picture } from './openCv';
import { findInk } from './paper/findInk';

export interface Found {
  page: Corners | null;
  ink: Rect | null;
}

export type Search = keyof Found;

export const find = <Image, Kind extends Search>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
  kind: Kind,
): Found[Kind] => {
  const searches: { [Each in Search]: () => Found[Each] } = {
    page: () => findPage(cv, picture),
    ink: () => findInk(cv, picture),
  };
  return searches[kind]();
};
