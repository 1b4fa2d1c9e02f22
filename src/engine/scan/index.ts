export {
  cornersAreSound,
  frameCorners,
  mapCorners,
  moveCorner,
  turnCorners,
} from './corners';
export { straightenedSize } from './straightenedSize';
