import { addDays, instantAt, monthOf } from '../../src/domain/days';
import { SHOP } from '../support/teamOverHttp';
import { button, expect, openSection, shown, test } from './support/fixtures';

async function fetchAttendance({ admin, today }) {
  const { items } = await admin.get(`/attendance?month=${monthOf(today)}`);
  return items.map(({ attendance }) => attendance);
}

async function openClockOutSheet(page) {
  await openSection(page, 'Attendance');
  await button(page, 'Clock out').click();
}

/** Drags the clock-out slider across `fraction` of its width. */
async function dragSlider(page, fraction) {
  const slider = button(page, 'Slide to clock out');
  const { width } = await slider.boundingBox();
  await slider.dragTo(slider, {
    sourcePosition: { x: 30, y: 30 },
    targetPosition: { x: 30 + (width - 60) * fraction, y: 30 },
  });
}

test('Clock in shows the time and the location', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Attendance');
  await button(page, 'Clock in').click();
  await expect(shown(page, /^Clocked in \d+:\d\d-6\.91470, 107\.60980 · ±8\sm$/)).toBeVisible();
  await expect.poll(() => fetchAttendance(team)).toMatchObject([{ state: 'in', inLat: SHOP.lat }]);
});

test('three fast taps on Clock in leave one record in state "in"', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Attendance');
  await button(page, 'Clock in').click({ clickCount: 3 });
  await expect.poll(() => fetchAttendance(team)).toMatchObject([{ state: 'in' }]);
  await expect(shown(page, 'End your day?')).toBeHidden();
});

test('a denied location permission blocks Clock in with a settings prompt', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.admin, { permissions: [] });
  await openSection(page, 'Attendance');
  await button(page, 'Clock in').click();
  await expect(shown(page, /Open the site settings/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'Clock in')).toBeEnabled();
  expect(await fetchAttendance(team)).toEqual([]);
});

test('a clock-in at 400 m accuracy is flagged as a weak fix', async ({ openApp, team }) => {
  const page = await openApp(team.admin, {
    geolocation: { latitude: SHOP.lat, longitude: SHOP.lng, accuracy: 400 },
  });
  await openSection(page, 'Attendance');
  await button(page, 'Clock in').click();
  await expect(shown(page, 'Weak position fix, ±400 m')).toBeVisible({ timeout: 35_000 });
});

test('a selfie is attached to the clock-in', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Attendance');
  await button(page, 'Add a selfie').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Take the selfie again')).toBeVisible();
  await button(page, 'Clock in').click();
  await expect.poll(() => fetchAttendance(team)).toMatchObject([{ inPhoto: expect.any(String) }]);
});

test('leaving with an unsaved selfie asks first', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Attendance');
  await button(page, 'Add a selfie').click();
  await button(page, 'Take photo').click();
  await button(page, 'Back').click();
  await expect(button(page.getByRole('dialog'), 'Discard')).toBeVisible();
});

test('only a full slide clocks out', async ({ openApp, team }) => {
  await team.admin.clockIn();
  const page = await openApp(team.admin);
  await openClockOutSheet(page);
  await dragSlider(page, 0.4);
  await expect(button(page, 'Slide to clock out')).toBeVisible();
  await dragSlider(page, 1);
  await expect.poll(() => fetchAttendance(team)).toMatchObject([{ state: 'out' }]);
});

test('a keyboard clock-out opens the daily report', async ({ openApp, team }) => {
  await team.admin.clockIn();
  const page = await openApp(team.admin);
  await openClockOutSheet(page);
  await button(page, 'Slide to clock out').press('Enter');
  await expect(page.getByRole('heading', { name: 'Daily report' })).toBeVisible();
});

test('the clock-out sheet counts unsent records', async ({ openApp, setOffline, team }) => {
  const page = await openApp(team.admin);
  await expect(shown(page, /all synced/)).toBeVisible();
  await setOffline(page, true);
  await button(page, 'Clock in').click();
  await button(page, 'Clock out').click();
  await expect(shown(page, /^1 record is not sent yet/)).toBeVisible();
});

test('the calendar shows a day without a clock-out as unconfirmed', async ({ openApp, team }) => {
  const lastMonthDate = addDays(`${monthOf(team.today)}-01`, -1);
  await team.admin.clockIn({ inAt: instantAt(lastMonthDate, '08:00', team.timeZone) });
  const page = await openApp(team.admin);
  await openSection(page, 'Attendance');
  await button(page, 'Previous month').click();
  await button(page, /Unconfirmed hours/).click();
  await expect(page.getByRole('group', { name: 'Unconfirmed hours: 15.98 h' })).toBeVisible();
});
