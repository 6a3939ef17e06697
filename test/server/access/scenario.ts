// The team that the access table runs against. Its rows request the records of `owner`.
//
//   admin    deactivated (an admin)    formerManager    director
//                                                        └ manager
//                                                           ├ peer
//                                                           └ owner ─ subordinate
import { randomUUID } from 'node:crypto';
import { issueToken } from '../../../server/src/accounts/tokens';
import { aJpeg } from '../../support/jpeg';
import {
  aClockIn,
  aCustomer,
  aLine,
  aProduct,
  at,
  northOfShop,
  TODAY,
  TOMORROW,
} from '../../support/samples';
import { buildVisit } from '../support/builders';
import { createClient } from '../support/client';
import { hashCheaply } from '../support/hashCheaply';

export const MONTH = TODAY.slice(0, 7);
export const MAILED_CODE = '135790';
export const JPEG = Buffer.from(await aJpeg());

/** Returns the email address that the fixture gives to the account `accountId`. */
export const getEmail = (accountId: string) => `${accountId}@example.com`;
export const getSignUpEmail = (accountId: string) => `new-${getEmail(accountId)}`;

export function buildImportBody(csv: string, runId?: string) {
  const body = new FormData();
  if (runId) body.append('runId', runId);
  body.append('file', new Blob([csv]), 'list.csv');
  return body;
}

async function createCallers(fixture) {
  const admin = await fixture.createAdmin();
  const director = await fixture.addMember(admin, 'manager');
  const manager = await fixture.addMember(admin, 'manager', director);
  const formerManager = await fixture.addMember(admin, 'manager');
  const owner = await fixture.addMember(admin, 'manager', formerManager);
  const deactivated = await fixture.addMember(admin, 'admin');
  await admin.patch(`/members/${deactivated.id}`, { active: false });
  // Deactivation deletes tokens. This one is what a concurrent sign-in could leave behind.
  const lateToken = await issueToken(fixture.server.db, deactivated.id, at('12:00'));
  return {
    nobody: { ...(await fixture.createAccount()), ...fixture.anonymous },
    deactivated: { ...deactivated, ...createClient(fixture.server.url, lateToken) },
    teamless: await fixture.createAccount(),
    otherTeamAdmin: await fixture.createAdmin(),
    peer: await fixture.addMember(admin, 'manager', manager),
    subordinate: await fixture.addMember(admin, 'rep', owner),
    formerManager,
    owner,
    manager,
    director,
    admin,
  };
}

/** Returns the ids that an admin needs for a request that is valid in their own team. */
async function readOwnTeamIds(admin, rep) {
  const { categories, grades } = await admin.pullChanges();
  return { rep: rep.id, category: categories[1].id, grade: grades[1].id };
}

async function seedSharedRecords({ admin, owner, subordinate }) {
  const { categories, grades } = await admin.pullChanges();
  const grade = await admin.post('/grades', { ...grades[0], visitIntervalDays: 7 });
  const createCustomer = async (member, fields?) =>
    (await member.post('/customers', aCustomer(fields))).id;
  return {
    team: admin.teamId,
    category: categories[0].id,
    grade: grade.id,
    product: (await admin.post('/products', aProduct())).id,
    customer: await createCustomer(owner),
    unvisitedCustomer: await createCustomer(owner, { gradeId: grade.id }),
    subordinateCustomer: await createCustomer(subordinate),
  };
}

async function seedOwnerRecords({ owner, formerManager }, sharedIds) {
  const [photo, pendingPhoto] = [randomUUID(), randomUUID()];
  const createVisit = async (fields) =>
    (await owner.post('/visits', buildVisit({ id: sharedIds.customer }, fields))).id;

  // The owner clocks in an hour before the others, with a weak fix that is flagged.
  await owner.post('/attendance', aClockIn({ inAt: at('07:00'), inAccuracyM: 400 }));
  await owner.post('/plans', { date: TODAY, customerId: sharedIds.customer });
  await createVisit({ outcome: 'shop_closed' });
  await createVisit({ outcome: 'phone_order' });
  const visit = await createVisit({
    displayPhotos: [photo, pendingPhoto],
    orderLines: [aLine(3, aProduct({ id: sharedIds.product }))],
    expenseLines: [{ type: 'travel', amount: '2.00' }],
    stockLines: [{ productId: sharedIds.product, qty: 0 }],
  });
  await owner.put(`/photos/${photo}`, JPEG);
  await owner.post('/customers', { id: sharedIds.unvisitedCustomer, ...northOfShop(900) });

  return {
    owner: owner.id,
    visit,
    photo,
    pendingPhoto,
    openVisit: await createVisit({ status: 'in_progress', checkInAt: at('10:00') }),
    stop: (await owner.post('/plans', { date: TOMORROW, customerId: sharedIds.customer })).id,
    report: (await owner.post('/reports', { date: TODAY })).id,
    target: (await formerManager.post('/targets', { userId: owner.id, month: MONTH })).id,
    flag: (await formerManager.get('/flags')).items[0].id,
  };
}

async function seedThread(author, owner, visitId: string) {
  const postComment = (sender, text: string) =>
    sender.post('/guidance', { id: randomUUID(), refType: 'visit', refId: visitId, text });
  const comment = await postComment(author, 'Restock the tea');
  await postComment(owner, 'Done');
  return comment.id;
}

async function seedAdminRecords({ admin }, visitId: string) {
  const importRun = randomUUID();
  await admin.post('/imports/customers', buildImportBody('Name,Grade\nToko Maju,Z', importRun));
  const batch = await admin.post('/order-batches', { id: randomUUID() });
  // The correction leaves an order waiting for the next batch.
  const { orderLines } = await admin.get(`/visits/${visitId}`);
  await admin.post('/orderCorrections', { id: randomUUID(), visitId, reason: 'Late', orderLines });
  const { code } = await admin.post('/invites', { role: 'rep' });
  return { importRun, batch: batch.id, inviteCode: code };
}

function seedMailedCodes(db, callers) {
  const columns = {
    hash: hashCheaply(MAILED_CODE),
    name: 'Sari',
    tries: 0,
    expiresAt: at('12:10'),
  };
  const rows = Object.values(callers).flatMap(({ id, email }) => [
    { email, purpose: 'reset', ...columns },
    { email: getSignUpEmail(id), purpose: 'signup', ...columns },
  ]);
  return db.insertInto('mailedCodes').values(rows).execute();
}

/** `privateIds` are visible to the owner and above, and `teamIds` to no other team. */
export async function createScenario(fixture) {
  const callers = await createCallers(fixture);
  const { nobody, deactivated, teamless, ...members } = callers;
  const { admin, manager, formerManager, owner, subordinate, otherTeamAdmin } = members;

  const sharedIds = await seedSharedRecords(callers);
  const ownerIds = await seedOwnerRecords(callers, sharedIds);
  await subordinate.post('/plans', { date: TOMORROW, customerId: sharedIds.subordinateCustomer });
  const formerManagerComment = await seedThread(formerManager, owner, ownerIds.visit);
  await admin.patch(`/members/${owner.id}`, { managerId: manager.id });
  const managerComment = await seedThread(manager, owner, ownerIds.visit);
  const adminIds = await seedAdminRecords(callers, ownerIds.visit);
  await seedMailedCodes(fixture.server.db, callers);

  await otherTeamAdmin.post('/customers', aCustomer());
  const ownTeamIds = await readOwnTeamIds(admin, subordinate);
  for (const caller of Object.values(callers)) caller.ownTeamIds = ownTeamIds;
  const otherTeamRep = await fixture.addMember(otherTeamAdmin);
  otherTeamAdmin.ownTeamIds = await readOwnTeamIds(otherTeamAdmin, otherTeamRep);

  for (const member of Object.values(members)) {
    if (member !== owner) await member.post('/attendance', aClockIn());
    // The first pull stores the sync time, so later ones are read-only.
    await member.pullChanges();
  }

  const { attendance, pinMoves, mark } = await owner.pullChanges();
  return {
    callers,
    teamIds: { ...sharedIds, ...adminIds, mark },
    privateIds: {
      ...ownerIds,
      formerManagerComment,
      managerComment,
      attendance: attendance[0].id,
      pinMove: pinMoves[0].id,
    },
  };
}

/** Returns `ids` with each value replaced by a well-formed one that the server does not have. */
export function createUnknownIds(ids: Record<string, string>) {
  const nonUuidValues = { inviteCode: '00000000', mark: '1.unknown' };
  return Object.fromEntries(
    Object.keys(ids).map((key) => [key, nonUuidValues[key] ?? randomUUID()]),
  );
}
