import { describe, expect } from 'vitest';
import { deleteCustomer, setArchived } from '../../../src/services/customers/actions';
import { openPhone } from '../../support/people';
import { clockIn, visit } from '../sync/fieldWork';
import { offline, reconnect } from '../sync/harness';
import { createCustomer, readCustomer, readServerRecord, test, updateCustomer } from './fixtures';

describe('saveCustomer', () => {
  test('strips U+202A and U+202C from a pasted phone number', async ({ phone }) => {
    const id = await createCustomer(phone, { phone: '\u202a+62 812-5550-0142\u202c' });
    expect(await readCustomer(phone, id)).toMatchObject({ phone: '+62 812-5550-0142' });
  });

  test('rejects a code that another customer has, ignoring case', async ({ phone }) => {
    await createCustomer(phone, { name: 'Toko Sari', code: 'K-417' });
    await expect(createCustomer(phone, { name: 'Maju Jaya', code: 'k-417' })).rejects.toMatchObject(
      {
        code: 'taken',
        values: { holder: 'Toko Sari' },
      },
    );
  });

  test("preserves another member's concurrent edit of a different field", async ({
    phone,
    team,
  }) => {
    const id = await createCustomer(phone);
    await phone.book.sync.run();
    const adminPhone = await openPhone(team.admin);

    await offline(phone, () => updateCustomer(phone, id, { contact: 'Ibu Sari' }));
    await updateCustomer(adminPhone, id, { notes: 'Side door' });
    await adminPhone.book.sync.run();
    await reconnect(phone);

    expect(await readCustomer(phone, id)).toMatchObject({
      contact: 'Ibu Sari',
      notes: 'Side door',
    });
  });
});

describe('deleteCustomer', () => {
  test('deletes a customer without visits on the server', async ({ phone, rep }) => {
    const id = await createCustomer(phone);
    await phone.book.sync.run();
    await deleteCustomer(phone.book, id);
    await phone.book.sync.run();
    expect(await readServerRecord(rep, 'customers', id)).toBeNull();
  });

  test('rejects a customer whose only visit is not visible to the user', async ({
    phone,
    team,
  }) => {
    const id = await createCustomer(phone);
    await clockIn(phone);
    await visit(phone, id);
    await phone.book.sync.run();

    const colleaguePhone = await openPhone(await team.join());
    await expect(deleteCustomer(colleaguePhone.book, id)).rejects.toMatchObject({
      code: 'customer_has_visits',
    });
  });
});

test.for([true, false])('setArchived(%s) reaches the server', async (archived, { phone, rep }) => {
  const id = await createCustomer(phone);
  await setArchived(phone.book, id, !archived);
  await phone.book.sync.run();

  await setArchived(phone.book, id, archived);
  await phone.book.sync.run();
  expect(await readServerRecord(rep, 'customers', id)).toMatchObject({ archived });
});
