// The library's calls over opencv.js. tests/opencv runs its real C++.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { writeToDisk } from '../phone/disk';
import { phone } from '../phone/phone';

// Node's own require, since Jest would pass all 10 MB through Babel.
const { createRequire } = process.getBuiltinModule('module');
const cv = createRequire(`${process.cwd()}/`)('@techstark/opencv-js');

const objects = new Map();
let lastId = 0;

const keep = (object) => {
  objects.set(`${++lastId}`, object);
  phone.unreleased.add(objects);
  return { id: `${lastId}` };
};

const stored = (argument) => {
  if (!argument?.id) return argument;
  if (!objects.has(argument.id)) throw new Error('Object not found in storage');
  return objects.get(argument.id);
};

const magick = (input, ...args) =>
  execFileSync('convert', args, { input, maxBuffer: 1e9 });

const creators = {
  mat: () => new cv.Mat(),
  mat_vector: () => new cv.MatVector(),
  point_vector: () => new cv.Mat(),
  point: (x, y) => new cv.Point(Math.trunc(x), Math.trunc(y)),
  point2f: (x, y) => [x, y],
  point2f_vector: (points) =>
    cv.matFromArray(4, 1, cv.CV_32FC2, points.flatMap(stored)),
  scalar: (a, b = 0, c = 0, d = 0) => new cv.Scalar(a, b, c, d),
  size: (width, height) => new cv.Size(width, height),
};

const differentInJs = {
  convertTo: (image, ...rest) => image.convertTo(...rest),
  copyTo: (image, ...rest) => image.copyTo(...rest),
  findContours: (image, curves, ...rest) =>
    cv.findContours(image, curves, stored(keep(new cv.Mat())), ...rest),
};

export const OpenCV = {
  started: new Promise((resolve) => {
    if (cv.Mat) resolve(true);
    else cv.then(() => resolve(true));
  }),

  createObject: (kind, ...args) => keep(creators[kind](...args)),

  invoke(name, ...args) {
    const result = (differentInJs[name] ?? cv[name])(...args.map(stored));
    return result ? keep(result) : {};
  },

  copyObjectFromVector: (vector, at) => keep(stored(vector).get(at)),

  addObjectToVector(vector, mat) {
    stored(vector).push_back(stored(mat));
    stored(mat).delete();
    objects.set(mat.id, new cv.Mat());
  },

  toJSValue(handle) {
    const object = stored(handle);
    const array =
      object instanceof cv.MatVector
        ? Array.from({ length: object.size() }, (_, at) => ({
            rows: stored(keep(object.get(at))).rows,
          }))
        : Array.from({ length: object.rows }, (_, at) => {
            const [x, y] = object.intPtr(at);
            return { x, y };
          });
    return { array };
  },

  matToBuffer: (mat) => ({ buffer: stored(mat).data.slice() }),

  bufferToMat: (_, rows, columns, planes, samples) =>
    keep(cv.matFromArray(rows, columns, cv[`CV_8UC${planes}`], samples)),

  /** Keeps alpha and 16 bits, and drops the profile. */
  readMatFromFile(path) {
    const file = readFileSync(path);
    const [width, height, depth, alpha] = String(
      magick(file, '-ping', '-', '-format', '%w %h %z %A', 'info:'),
    ).split(' ');
    const planes = /^(False|Undefined)$/.test(alpha) ? 'bgr' : 'bgra';
    const type = cv[`CV_${depth}UC${planes.length}`];
    const mat = new cv.Mat(Number(height), Number(width), type);
    mat.data.set(magick(file, '-', '-depth', depth, `${planes}:-`));
    return keep(mat);
  },

  saveMatToFile(handle, path, format, level) {
    const mat = stored(handle);
    const file = magick(
      Buffer.from(mat.data),
      ...['-size', `${mat.cols}x${mat.rows}`, '-depth', '8'],
      `${{ 1: 'gray', 3: 'bgr', 4: 'bgra' }[mat.channels()]}:-`,
      ...['-strip', '-quality', format === 'png' ? '10' : `${level * 100}`],
      ...['-define', `png:color-type=${{ 1: 0, 3: 2, 4: 6 }[mat.channels()]}`],
      ...['-define', 'png:bit-depth=8', `${format}:-`],
    );
    writeToDisk(path.replace('file://', ''), file);
  },

  clearBuffers() {
    objects.forEach((object) => object.delete?.());
    objects.clear();
    phone.unreleased.delete(objects);
  },
};
