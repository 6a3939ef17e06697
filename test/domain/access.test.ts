import fc from 'fast-check';
import { expect, test } from 'vitest';
import { visibleMemberIds } from '../../src/domain/access';
import type { Role } from '../../src/domain/teams';
import { holds } from './examples';

const person = (id: string, role: Role, managerId: string | null = null) => ({
  id,
  role,
  managerId,
});
const team = [
  person('admin', 'admin'),
  person('director', 'manager'),
  person('north', 'manager', 'director'),
  person('south', 'manager', 'director'),
  person('rep', 'rep', 'north'),
];

test.each([
  ['rep', ['rep']],
  ['south', ['south']],
  ['north', ['north', 'rep']],
  ['director', ['director', 'north', 'south', 'rep']],
  ['admin', ['admin', 'director', 'north', 'south', 'rep']],
])('%s sees %j', (viewer, seen) => {
  expect(
    visibleMemberIds(
      team.find(({ id }) => id === viewer)!,
      team,
    ),
  ).toEqual(new Set(seen));
});

test('someone is seen exactly when their reporting line leads to the viewer, even if lines loop', () => {
  const size = 10;
  const managers = fc.array(fc.option(fc.nat(size - 1).map(String)), {
    minLength: size,
    maxLength: size,
  });
  holds(
    fc.property(managers, (managerIds) => {
      const members = managerIds.map((managerId, index) =>
        person(`${index}`, 'manager', managerId),
      );
      const leadsToViewer = (id: string | null, steps = size): boolean =>
        id === '0' ||
        (id !== null && steps > 0 && leadsToViewer(managerIds[Number(id)]!, steps - 1));
      const below = members.map(({ id }) => id).filter((id) => leadsToViewer(id));
      expect(visibleMemberIds(members[0]!, members)).toEqual(new Set(below));
    }),
  );
});
