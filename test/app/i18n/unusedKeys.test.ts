import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import * as sharedWording from '../../../src/domain/wording/en';
import { en } from '../../../src/i18n/en';
import { findUnusedKeys } from './findUnusedKeys';

const RESOURCE_PATH = /^src\/(i18n\/\w+\/|domain\/wording\/)/;

function readSources(...directories: string[]) {
  const paths = directories
    .flatMap((root) => readdirSync(root, { recursive: true }).map((name) => `${root}/${name}`))
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => /\.tsx?$/.test(path) && !RESOURCE_PATH.test(path));
  return Object.fromEntries(paths.map((path) => [path, readFileSync(path, 'utf8')]));
}

const sources = readSources('src', 'server/src');

test('every string is used', () => {
  expect(findUnusedKeys(en, sources)).toEqual([]);
});

test('every string of the shared wording is used', () => {
  expect(findUnusedKeys({ ...sharedWording }, sources)).toEqual([]);
});

// `PROBLEM_STATUS` has every code as a property name, which `findUnusedKeys` accepts as a use.
test('every problem code and rule is raised', () => {
  const sourceText = Object.values(sources).join();
  const codes = Object.keys({ ...en.problems, ...en.rules });
  expect(codes.filter((code) => !sourceText.includes(`'${code}'`))).toEqual([]);
});

describe('findUnusedKeys', () => {
  test.each([
    ['a literal key', { used: '', planted: '' }, "t('area.used')"],
    ['plural forms', { used_one: '', used_other: '', planted: '' }, "t('area.used', { count })"],
    ['a computed key', { used: '', planted: '' }, "const name = 'used'; t(`area.${name}`)"],
    ['an object', { used: { title: '' }, planted: '' }, "t('area.used', { returnObjects: true })"],
    ["another namespace's key", { planted: '' }, "t('plan:area.planted')"],
  ])('finds only the key that is planted beside %s', (_description, area, call) => {
    const screen = { 'screen.tsx': `const { t } = useTranslation('home'); ${call}` };
    expect(findUnusedKeys({ home: { area } }, screen)).toEqual(['home:area.planted']);
  });
});
