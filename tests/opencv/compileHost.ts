import { execFile, execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

const run = promisify(execFile);
const library = 'node_modules/react-native-fast-opencv/cpp';
const common = 'node_modules/react-native/ReactCommon';

const sources = [
  'tests/opencv/host.cpp',
  `${common}/jsc/JSCRuntime.cpp`,
  `${common}/jsi/jsi/jsi.cpp`,
  ...readdirSync(library, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.cpp'))
    .map((name) => path.join(library, name)),
];

const javaScriptCore = (kind) =>
  String(execFileSync('pkg-config', [kind, 'javascriptcoregtk-4.1']))
    .trim()
    .split(' ');

/** Builds the library's own C++ with JavaScriptCore as its host, once. */
export const compileHost = async () => {
  const flags = [
    ...['-std=c++20', '-w', '-DANDROID', '-DNDEBUG', '-D__has_feature(x)=0'],
    ...['tests/opencv/include', '/usr/include/opencv4', library, common]
      .concat(['jsi', 'jsc', 'callinvoker'].map((name) => `${common}/${name}`))
      .map((folder) => `-I${folder}`),
    ...javaScriptCore('--cflags'),
  ];
  const hash = createHash('sha256').update(flags.join());
  for (const source of sources) hash.update(readFileSync(source));
  const folder = `build/opencv-${hash.digest('hex').slice(0, 12)}`;
  const host = `${folder}/host`;
  if (existsSync(host)) return host;

  mkdirSync(folder, { recursive: true });
  const objects = sources.map((file) => `${folder}/${path.basename(file)}.o`);
  const limit = pLimit(4);
  await Promise.all(
    sources.map((source, at) =>
      limit(() => run('g++', [...flags, '-c', source, '-o', objects[at]])),
    ),
  );
  await run('g++', [
    ...[...objects, '-o', host, ...javaScriptCore('--libs')],
    ...['core', 'imgproc', 'imgcodecs'].map((name) => `-lopencv_${name}`),
  ]);
  return host;
};
