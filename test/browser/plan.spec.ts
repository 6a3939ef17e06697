import { addDays } from '../../src/domain/days';
import { metresNorth } from '../support/teamOverHttp';
import { button, expect, field, shown } from './support/fixtures';
import {
  addOrderLine,
  checkOut,
  completeDisplayStep,
  goToStep,
  openCustomer,
  test,
} from './support/visitActions';

const openPlanTab = (page) => page.getByRole('tab', { name: 'Plan' }).click();
const getStopRows = (page) => page.getByTestId('plan-stop');
const openStop = (page, name) => getStopRows(page).getByRole('button', { name }).click();

/** From the test position, nearest-neighbour is Near, South, Far; South, Near, Far is 200 m shorter. */
async function addCustomers(admin) {
  const customers = [];
  for (const [name, northM] of Object.entries({ Far: 1_000, South: -150, Near: 100 }))
    customers.push(await admin.addCustomer({ name, ...metresNorth(northM) }));
  return customers;
}

async function addPlan({ admin, today }, userId) {
  const customers = await addCustomers(admin);
  for (const { id } of customers)
    await admin.post('/plans', { userId, date: today, customerId: id });
  return customers;
}

const fetchPlanItems = async (member, from, to = from) =>
  (await member.get(`/plans?from=${from}&to=${to}`)).items;

test('a submitted visit shows in the history, and its stop shows as visited', async ({
  openApp,
  rep,
  shop,
  products,
}) => {
  const page = await openApp(rep);
  await openCustomer(page, shop.name);
  await button(page, 'Add to plan').click();
  await button(page.getByRole('dialog'), /^Add to/).click();
  await button(page, 'Back').click();
  await openPlanTab(page);
  await openStop(page, shop.name);
  await button(page.getByRole('dialog'), 'Start visit').click();
  await completeDisplayStep(page);
  await goToStep(page, 'Order');
  await addOrderLine(page, products.tea.name, 3);
  await checkOut(page);

  await expect(button(page, /\$37\.50/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(getStopRows(page)).toHaveText([/Toko Sari.*Visited/]);
});

test('a round that is built and repeated offline reaches the server', async ({
  openApp,
  setOffline,
  team: { admin, today },
}) => {
  const [far, south, near] = await addCustomers(admin);
  const page = await openApp(admin);
  await openPlanTab(page);
  await button(page, 'Add stops').click();
  await expect(shown(page, '3 customers')).toBeVisible();
  await setOffline(page, true);

  await button(page, 'Select all').click();
  await button(page, 'Add 3 stops').click();
  await button(page, 'Optimize order').click();
  await button(page, 'Save 200 m').click();
  await expect(shown(page, '1.3 km in total')).toBeVisible();
  await button(page, 'Copy day').click();
  await page.getByRole('radio', { name: 'Every second week' }).click();
  await button(page, 'Copy to 2 days').click();
  await setOffline(page, false);

  const expectedItems = [0, 14, 28].flatMap((offset) =>
    [south, near, far].map(({ id }) => ({ date: addDays(today, offset), customerId: id })),
  );
  await expect
    .poll(() => fetchPlanItems(admin, today, addDays(today, 60)))
    .toMatchObject(expectedItems);
});

test('dragging a stop reorders the plan', async ({ openApp, team }) => {
  await addPlan(team, team.admin.id);
  const page = await openApp(team.admin);
  await openPlanTab(page);
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const target = await handles.last().boundingBox();
  await page.mouse.down();
  // The drag starts after the press-in delay of react-native-web's Pressable.
  await page.waitForTimeout(300);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 15 });
  await page.mouse.up();
  await expect(getStopRows(page)).toHaveText([/South/, /Near/, /Far/]);
});

test("a manager's unsent skip shows over a subordinate's plan", async ({
  openApp,
  setOffline,
  team,
  rep,
}) => {
  await addPlan(team, rep.id);
  const page = await openApp(team.admin);
  await openPlanTab(page);
  await button(page, 'Whose plan').click();
  await page.getByRole('radio', { name: rep.name }).click();
  await expect(shown(page, 'Dewi Lestari’s plan · updated just now')).toBeVisible();
  await setOffline(page, true);

  await openStop(page, 'Far');
  await button(page, 'Skip this stop').click();
  await field(page, 'Reason').fill('Market day');
  await button(page, 'Skip stop').click();
  await expect(getStopRows(page).first()).toHaveText(/Far.*Market day.*Pending sync.*Skipped/);
});
