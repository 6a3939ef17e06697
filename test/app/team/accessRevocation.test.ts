import { beforeEach, expect, test } from 'vitest';
import { activityQueries } from '../../../src/redux/activityQueries';
import { createAppStore } from '../../../src/redux/createAppStore';
import { purgeRevokedData } from '../../../src/redux/purgeRevokedData';
import { sessionBegan } from '../../../src/redux/sessionSlice';
import { photoUri } from '../../../src/services/photos';
import { openPhone, restartPhone } from '../../support/people';
import { clockIn, takePhoto, visit } from '../sync/fieldWork';
import { onTheServer } from '../sync/harness';

onTheServer();

const { endpoints } = activityQueries;
let managerPhone, store, photoId, visitId, moveRep;

// The manager has opened a visit of their rep, with its photo.
beforeEach(async ({ team, admin, rep, phone, shop }) => {
  const manager = await team.join({ role: 'manager' });
  await admin.api.changeMember(rep.id, { managerId: manager.id });
  photoId = await takePhoto(phone);
  await clockIn(phone);
  visitId = await visit(phone, shop, [photoId]);
  await phone.book.sync.runAll();

  managerPhone = await openPhone(manager);
  store = createAppStore(managerPhone.device);
  store.dispatch(sessionBegan(manager.session));
  await runPurge();
  await store.dispatch(endpoints.visit.initiate(visitId)).unwrap();
  await photoUri(managerPhone.book, photoId);

  moveRep = async () => {
    await admin.api.changeMember(rep.id, { managerId: admin.id });
    await managerPhone.book.sync.run();
  };
});

const runPurge = ({ book } = managerPhone) => purgeRevokedData(book, store);
const getCachedVisit = () => endpoints.visit.select(visitId)(store.getState()).data;

test("a former subordinate's visit is removed from the cache", async () => {
  await moveRep();
  await runPurge();
  expect(getCachedVisit()).toBeUndefined();
});

test("a former subordinate's photo is deleted, even if the app restarted after the pull", async () => {
  await moveRep();
  const restartedPhone = await restartPhone(managerPhone);
  await runPurge(restartedPhone);
  expect(await restartedPhone.book.photos.read(photoId)).toBeNull();
});

test("the manager's own unsent photo is kept", async () => {
  const ownPhotoId = await takePhoto(managerPhone);
  await moveRep();
  await runPurge();
  expect(await managerPhone.book.photos.read(ownPhotoId)).not.toBeNull();
});

test('the cache is kept when the access scope only grows', async ({ team }) => {
  await team.join({ managerId: managerPhone.book.userId });
  await managerPhone.book.sync.run();
  await runPurge();
  expect(getCachedVisit()).toMatchObject({ id: visitId });
});

test('a member who entered and left the scope between two pulls is removed from the cache', async ({
  team,
  admin,
}) => {
  const member = await team.join({ managerId: managerPhone.book.userId });
  await store.dispatch(endpoints.getTeamOverview.initiate()).unwrap();
  await admin.api.changeMember(member.id, { managerId: admin.id });
  await managerPhone.book.sync.run();
  await runPurge();
  expect(endpoints.getTeamOverview.select()(store.getState()).data).toBeUndefined();
});

test('a network error after a 404 does not restore the cached day', async ({ rep }) => {
  const fetchDay = () =>
    store.dispatch(endpoints.getMemberDay.initiate({ userId: rep.id }, { forceRefetch: true }));
  await fetchDay();
  await moveRep();
  await fetchDay();
  managerPhone.device.line.fail('unreachable');
  expect((await fetchDay()).data).toBeNull();
});
