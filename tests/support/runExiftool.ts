// exiftool takes longer to start than to read a file, so one process serves a whole test file.
import { execFileSync, spawn } from 'node:child_process';
import { openSync, readSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from './diskFiles';

// `read` ends with this process, however that ends, and takes exiftool along.
const untilWeEnd = 'exiftool -stay_open True -@ "$1" >"$2" & read _; kill $!';

const start = () => {
  const folder = scratchFolder();
  const pipes = ['asked', 'told'].map((name) => path.join(folder, name));
  execFileSync('mkfifo', pipes);
  const child = spawn('sh', ['-c', untilWeEnd, 'sh', ...pipes], {
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  child.unref();
  child.stdin.unref();
  return { told: openSync(pipes[1], 'r'), asked: openSync(pipes[0], 'w') };
};

let running;

const asLine = (arg: string) =>
  /[\r\n]/.test(arg) ? `#[CSTR]${JSON.stringify(arg).slice(1, -1)}` : arg;

/** What exiftool prints for these arguments. Throws if it fails. */
export const runExiftool = (args: string[]): string => {
  const { asked, told } = (running ??= start());
  const ending = ['-echo3', '{status ${status}}', '-execute1', ''];
  writeFileSync(asked, [...args.map(asLine), ...ending].join('\n'));

  let output = Buffer.alloc(0);
  while (!output.subarray(-9).toString().endsWith('{ready1}\n')) {
    const chunk = Buffer.allocUnsafe(2 ** 16);
    const length = readSync(told, chunk);
    if (length === 0) throw new Error('exiftool has ended.');
    output = Buffer.concat([output, chunk.subarray(0, length)]);
  }
  const [text, status] = output.toString().split(/\{status (\d+)\}\n/);
  if (status !== '0') throw new Error(`exiftool failed: ${args.join(' ')}`);
  return text;
};
