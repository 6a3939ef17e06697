import { beforeEach, expect, test } from 'vitest';
import { copyPreviousTargets, setTargets } from '../../src/services/targets/actions';
import {
  buildTargetRows,
  readLocalTargets,
  readManagedMembers,
} from '../../src/services/targets/reads';
import { save } from '../support/calls';
import { openPhone } from '../support/people';
import { offline, onTheServer, recordsOn } from './sync/harness';

onTheServer();

const JANUARY_FIGURES = { visits: 100, orderAmount: '5000.00', newCustomers: 4 };

let adminPhone;
beforeEach(async ({ admin, rep }) => {
  await save(admin, 'targets', { userId: rep.id, month: '2027-01', ...JANUARY_FIGURES });
  adminPhone = await openPhone(admin);
});

/** Returns the rows of the admin and the rep, in that order. */
async function loadRows(admin, month) {
  const targetList = await admin.api.listTargets(month);
  return adminPhone.book.db.read(async (sql) =>
    buildTargetRows(
      await readManagedMembers(sql, admin.session.user),
      targetList,
      await readLocalTargets(sql, null),
    ),
  );
}

test('setTargets keeps the figures that it is not given', async ({ admin, phone }) => {
  await setTargets(adminPhone.book, '2027-01', await loadRows(admin, '2027-01'), { visits: 120 });
  await adminPhone.book.sync.runAll();
  await phone.book.sync.runAll();
  expect(await recordsOn(phone, 'targets')).toMatchObject([{ ...JANUARY_FIGURES, visits: 120 }]);
});

test('setTargets skips a member whose target does not change', async ({ admin }) => {
  const rows = await loadRows(admin, '2027-01');
  expect(await setTargets(adminPhone.book, '2027-01', rows, { visits: 100 })).toBe(1);
});

test("only the user's own target enters the local targets table", async ({ admin }) => {
  const rows = await loadRows(admin, '2027-01');
  await offline(adminPhone, () => setTargets(adminPhone.book, '2027-01', rows, { visits: 120 }));
  expect(await recordsOn(adminPhone, 'targets')).toMatchObject([{ userId: admin.id, visits: 120 }]);
});

test('an offline copy includes an unsent edit of the previous month', async ({ admin }) => {
  await offline(adminPhone, async () => {
    await setTargets(adminPhone.book, '2027-01', await loadRows(admin, '2027-01'), { visits: 120 });
    await copyPreviousTargets(adminPhone.book, '2027-02', await loadRows(admin, '2027-02'));
  });
  const [, repRow] = await loadRows(admin, '2027-02');
  expect(repRow.target).toEqual({ ...JANUARY_FIGURES, visits: 120 });
});

test('a deactivated member keeps a row in a month with figures', async ({ admin, rep }) => {
  await admin.api.changeMember(rep.id, { active: false });
  await adminPhone.book.sync.run();
  expect(await loadRows(admin, '2027-01')).toMatchObject([
    { userId: admin.id },
    { userId: rep.id, active: false, target: JANUARY_FIGURES },
  ]);
});
