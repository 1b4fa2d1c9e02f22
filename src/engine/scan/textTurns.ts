import type { Point, Size } from '../picture';

/** The longest side of the copy in which the tilt is measured. */
export const tiltSide = 700;

/** RGBA. */
export type SmallPicture = Size & { data: ArrayLike<number> };

const strokeContrast = 24;
const mostPoints = 12_000;
/** A reader follows a slope of this many degrees by itself. */
const harmlessTilt = 2;

/** Pixels that stand out from both sides, as print does and a sheet's edge does not. */
const strokePoints = ({ data, width, height }: SmallPicture): Point[] => {
  const points: Point[] = [];
  const green = (at: number) => data[4 * at + 1] ?? 0;
  const standsOut = (at: number, step: number) =>
    Math.min(green(at - step), green(at + step)) - green(at) > strokeContrast;
  for (let y = 2; y < height - 2; y++) {
    for (let x = 2; x < width - 2; x++) {
      const at = y * width + x;
      if (standsOut(at, 2) || standsOut(at, 2 * width)) points.push({ x, y });
    }
  }
  const stride = Math.ceil(points.length / mostPoints);
  return points.filter((_, at) => at % stride === 0);
};

/** How sharply the points fall into rows once they are turned by this much. */
const rowContrast = (points: Point[], degrees: number): number => {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians) / 2, Math.sin(radians) / 2];
  const rows = new Float32Array(2 * tiltSide);
  for (const { x, y } of points) {
    const level = tiltSide + x * sin + y * cos;
    const row = Math.floor(level);
    rows[row] = (rows[row] ?? 0) + row + 1 - level;
    rows[row + 1] = (rows[row + 1] ?? 0) + level - row;
  }
  return rows.reduce(
    (total, count, at) => total + (count - (rows[at - 1] ?? 0)) ** 2,
    0,
  );
};

/** The clockwise turns, in degrees, that may set a page's text upright; the likeliest first. */
export const textTurns = (picture: SmallPicture): number[] => {
  const points = strokePoints(picture);
  const bestAround = (middle: number) =>
    Array.from({ length: 91 }, (_, at) => middle + (at % 2 ? -at - 1 : at) / 2)
      .map((turn) => ({ turn, contrast: rowContrast(points, turn) }))
      .reduce((best, next) => (next.contrast > best.contrast ? next : best));
  const [level, sideways] = [bestAround(0), bestAround(90)];
  const turn = Math.abs(level.turn) <= harmlessTilt ? 0 : level.turn;
  const quarterTurns =
    sideways.contrast > level.contrast
      ? [sideways.turn, sideways.turn + 180]
      : [];
  return [...new Set([turn, ...quarterTurns, turn + 180, 0])];
};
