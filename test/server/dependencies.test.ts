import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { expect, test } from 'vitest';
import { dependencies } from '../../server/package.json';

const IMPORTED_PACKAGE = /^import [^;"]*"((?:@[^/"]+\/)?[^/"]+)/gm;

// knip checks the imports of src/domain against the app's package.json, not the server's.
test("every package that the server's bundles import is one of its dependencies", () => {
  const packageNames = readdirSync('server/dist')
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(`server/dist/${fileName}`, 'utf8'))
    .flatMap((bundle) => [...bundle.matchAll(IMPORTED_PACKAGE)].map(([, name]) => name));
  expect(packageNames).toContain('moment-timezone');
  expect(packageNames.filter((name) => !isBuiltin(name) && !(name in dependencies))).toEqual([]);
});
