export {
  cornersAreSound,
  frameCorners,
  mapCorners,
  moveCorner,
  rotateCorners,
  turnCorners,
} from './corners';
export { straightenedSize } from './straightenedSize';
