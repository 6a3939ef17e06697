import { button, expect, field, openSection, shown, test } from './support/fixtures';

const fetchChanges = async (member) => (await member.get('/sync')).changes;

async function openLabelList(page, name) {
  await openSection(page, 'Settings');
  await button(page, name).click();
}

test("a grade's visit interval puts its customers under the Due filter", async ({
  openApp,
  team,
}) => {
  const { grades } = await fetchChanges(team.admin);
  const gradeId = grades.find(({ code }) => code === 'A').id;
  await team.admin.addCustomer({ name: 'Toko Sari', gradeId });
  await team.admin.addCustomer({ name: 'Toko Maju' });
  const page = await openApp(team.admin);
  await openLabelList(page, 'Grades');
  await button(page, /Grade A/).click();
  await field(page, 'Days between visits').fill('7');
  await button(page, 'Save').click();
  await shown(page, 'Visit every 7 days').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Customers' }).click();
  await page.getByRole('checkbox', { name: 'Due · 1' }).click();

  await expect(button(page, /Toko/)).toHaveText([/Toko Sari.*Due · never visited/]);
});

test('removing a category moves its customers to the chosen one', async ({ openApp, team }) => {
  const { categories } = await fetchChanges(team.admin);
  const [category, replacement] = categories;
  await team.admin.addCustomer({ categoryId: category.id });
  const page = await openApp(team.admin);
  await openLabelList(page, 'Categories');
  await button(page, /1 customer/).click();
  await button(page, 'Remove category').click();
  await button(page, /^Move customers to/).click();
  await page.getByRole('radio', { name: replacement.name }).click();
  await button(page.getByRole('dialog'), 'Remove category').click();

  await expect(button(page, /1 customer/)).toContainText(replacement.name);
});
