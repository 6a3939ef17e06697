import { button, field } from './fixtures';

export const openCustomerList = (page) => page.getByRole('tab', { name: 'Customers' }).click();

export const getCustomerRow = (page, name) => button(page, new RegExp(`${name}.*visited`, 'i'));

/** Opens the form from the customer list, fills `valuesByLabel` and presses Save. */
export async function submitNewCustomer(page, valuesByLabel) {
  await button(page, 'Add customer').click();
  for (const [label, value] of Object.entries(valuesByLabel)) await field(page, label).fill(value);
  await button(page, 'Save').click();
}
