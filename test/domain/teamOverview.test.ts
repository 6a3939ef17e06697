import { describe, expect, test } from 'vitest';
import { calculateTeamTotals, filterMembers, MEMBER_STATUSES } from '../../src/domain/teamOverview';

const buildMember = (fields) => ({
  name: 'Dewi Lestari',
  status: 'in',
  counts: { visits: 0, orderTotal: '0.00' },
  stopCount: 0,
  visitedStopCount: 0,
  ...fields,
});

describe('calculateTeamTotals', () => {
  test('counts the statuses in_visit, in and no_signal as clocked in', () => {
    const members = MEMBER_STATUSES.map((status) => buildMember({ status }));
    expect(calculateTeamTotals(members).clockedInCount).toBe(3);
  });

  test('weights planProgress by stop count', () => {
    const members = [
      buildMember({ stopCount: 1, visitedStopCount: 1 }),
      buildMember({ stopCount: 3, visitedStopCount: 0 }),
    ];
    expect(calculateTeamTotals(members).planProgress).toBe(0.25);
  });

  test('has no planProgress without stops', () => {
    expect(calculateTeamTotals([buildMember({})]).planProgress).toBeNull();
  });
});

describe('filterMembers', () => {
  const expectedMember = buildMember({ name: 'José Pratama', status: 'out' });
  const members = [buildMember({}), expectedMember];

  test('matches words in any order, case and accent', () => {
    const filter = { searchText: 'PRAT jose', status: null };
    expect(filterMembers(members, filter)).toEqual([expectedMember]);
  });

  test('matches a status', () => {
    expect(filterMembers(members, { searchText: '', status: 'out' })).toEqual([expectedMember]);
  });
});
