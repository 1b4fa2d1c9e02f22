import { parse } from 'acorn';
import { analyze } from 'eslint-scope';
import { ownerOf, type Bundle } from './releaseBundle';

/**
 * Each global that the bundle reads, with the package or app file that reads it.
 * A package's module that tests for a name with `typeof` is taken to cope without it.
 */
export const freeGlobals = ({ code, sourceAt }: Bundle) => {
  const program = parse(code, {
    ecmaVersion: 'latest',
    locations: true,
    ranges: true,
  });
  const { through, set: declared } = analyze(program, {
    ecmaVersion: 2022,
    ignoreEval: true,
  }).globalScope;
  const reads = through
    .filter(({ identifier }) => !declared.has(identifier.name))
    .map(({ identifier: { name, start, loc } }) => ({
      name,
      source: sourceAt(loc.start),
      isTest: code.endsWith('typeof ', start),
    }));
  const tested = new Set(
    reads
      .filter(({ isTest, source }) => isTest && source.includes('node_modules'))
      .map(({ name, source }) => `${name} ${source}`),
  );
  return reads
    .filter(({ name, source }) => !tested.has(`${name} ${source}`))
    .map(({ name, source }) => ({ name, owner: ownerOf(source) }));
};
