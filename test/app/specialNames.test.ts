import { expect } from 'vitest';
import { i18n } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { SPECIAL_NAMES } from '../support/specialNames';
import { searchNames, storeCustomers, test } from './customers/fixtures';

/** Returns the keys below `resource` whose text has the placeholder `{{name}}`. */
function listNameKeys(resource: unknown, path: string[] = []): string[] {
  if (typeof resource !== 'string')
    return Object.entries(resource).flatMap(([key, child]) => listNameKeys(child, [...path, key]));
  return resource.includes('{{name}}') ? [`${path[0]}:${path.slice(1).join('.')}`] : [];
}

test.for(SPECIAL_NAMES)('every message with a name shows %j verbatim', (name) => {
  expect.hasAssertions();
  for (const key of listNameKeys(en)) {
    const expectedMessage = i18n.t(key, { name: 'PLAIN' }).split('PLAIN').join(name);
    expect(i18n.t(key, { name }), key).toBe(expectedMessage);
  }
});

test.for(SPECIAL_NAMES)('a search for %j finds only that customer', async (search, { phone }) => {
  await storeCustomers(
    phone,
    [...SPECIAL_NAMES, '1000 Teas'].map((name) => ({ name })),
  );
  expect(await searchNames(phone, { search })).toEqual([search]);
});
