import { execFileSync } from 'node:child_process';
import { runInNewContext } from 'node:vm';
import { transformFileAsync } from '@babel/core';
import { build } from 'esbuild';
import { workletSource } from '../support/workletSource';
import { compileHost } from './compileHost';

const withAppBabel = {
  name: 'babel',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const caller = {
        name: 'metro',
        platform: 'ios',
        supportsStaticESM: true,
      };
      return { contents: (await transformFileAsync(path, { caller })).code };
    }),
};

/**
 * The phone's routines as the worklets that Babel makes of them, each call run
 * against the library's real C++, without a JIT.
 */
export const phoneRoutines = async () => {
  const [host, { outputFiles }] = await Promise.all([
    compileHost(),
    build({
      entryPoints: ['src/device/opencv/routines.ts'],
      plugins: [withAppBabel],
      bundle: true,
      write: false,
      globalName: 'routines',
    }),
  ]);
  const routines = runInNewContext(
    `var global = globalThis; ${outputFiles[0].text}; routines`,
  );
  const onHost =
    (routine) =>
    (...args) => {
      const call = `${workletSource(routine, host)}(__loadOpenCV(), ...${workletSource(args, host)})`;
      const output = execFileSync(host, {
        input: `JSON.stringify(${call})`,
        env: { ...process.env, JSC_useJIT: '0' },
        stdio: 'pipe',
      });
      return JSON.parse(String(output));
    };
  return {
    editParcel: onHost(routines.editParcel),
    findInParcel: onHost(routines.findInParcel),
  };
};
