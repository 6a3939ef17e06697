import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../../src/domain/limits';
import { aCustomer, aProduct } from '../../support/samples';
import { buildArray } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import { createImportClient } from './fixtures';

const fixture = createServerFixture();
const createAdmin = async () => createImportClient(fixture, await fixture.createAdmin());

const REP_PIN = { lat: -6.3, lng: 106.9 };
const CHAIN_FILE =
  'Name,Address,Lat,Lng\nAlfa,Km 5,-6.2,106.8\nAlfa,Km 5,-6.2003,106.8\nAlfa,Km 9,,';
const CODED_FILE = 'Code,Name,Lat,Lng\n00417,Toko Sari,-6.2,106.8';

async function moveAllPins(admin, pin = REP_PIN) {
  for (const { id } of await admin.listCustomers()) await admin.post('/customers', { id, ...pin });
}

describe('matching customers', () => {
  test('chain stores stay apart by address and pin', async () => {
    const admin = await createAdmin();
    expect(await admin.importCustomers(CHAIN_FILE)).toMatchObject({ created: 3, problems: [] });
  });

  test('a later file adds the chain store across the road', async () => {
    const admin = await createAdmin();
    await admin.importCustomers('Name,Address,Lat,Lng\nAlfa,Km 5,-6.2,106.8');
    const result = await admin.importCustomers('Name,Address,Lat,Lng\nAlfa,Km 5,-6.2003,106.8');
    expect(result.created).toBe(1);
  });

  test.each([
    ['without codes', CHAIN_FILE],
    ['with codes', CODED_FILE],
  ])(
    'a file %s changes nothing the second time, after its pins were moved',
    async (_kind, file) => {
      const admin = await createAdmin();
      await admin.importCustomers(file);
      await moveAllPins(admin);
      const { cursor } = await admin.pullChanges();
      await admin.importCustomers(file);
      expect((await admin.pullChanges(cursor)).customers).toEqual([]);
    },
  );

  test('a row updates its customer by code, and keeps the pin that a rep set', async () => {
    const admin = await createAdmin();
    await admin.importCustomers('code;name;phone\n00417;Toko Sari;081255500142');
    await moveAllPins(admin);
    await admin.importCustomers('code;name;phone\n00417;Toko Sari;081255500199');
    expect(await admin.listCustomers()).toMatchObject([{ phone: '081255500199', ...REP_PIN }]);
  });

  test('the same file without pins, imported again after a rep set the pin, keeps one customer', async () => {
    const admin = await createAdmin();
    const rep = createImportClient(fixture, await fixture.addMember(admin));
    const file = '\ufeffcode;name;phone\r\n00417;"Toko Sari; Cabang 2";081255500142\r\n';
    await admin.importCustomers(file);
    await moveAllPins(rep);
    await admin.importCustomers(file);
    expect(await admin.listCustomers()).toMatchObject([
      { code: '00417', name: 'Toko Sari; Cabang 2', phone: '081255500142', ...REP_PIN },
    ]);
  });

  test('a new position in a row with a code moves the pin', async () => {
    const admin = await createAdmin();
    await admin.importCustomers(CODED_FILE);
    await admin.importCustomers(CODED_FILE.replace('-6.2', '-6.4'));
    expect(await admin.listCustomers()).toMatchObject([{ lat: -6.4 }]);
  });

  test('an earlier file restores a pin that only an import moved', async () => {
    const admin = await createAdmin();
    for (const file of [CODED_FILE, CODED_FILE.replace('-6.2', '-6.4'), CODED_FILE])
      await admin.importCustomers(file);
    expect(await admin.listCustomers()).toMatchObject([{ lat: -6.2 }]);
  });

  test('a customer that was renamed in the app matches its row as first imported', async () => {
    const admin = await createAdmin();
    await admin.importCustomers('Name,Address\nSari,Km 5');
    const [{ id }] = await admin.listCustomers();
    await admin.post('/customers', { id, name: 'Sari Baru' });
    await admin.importCustomers('Name,Address\nSari,Km 5');
    expect(await admin.listCustomers()).toHaveLength(1);
  });

  test('a list that has gained pins gives them to its customers', async () => {
    const admin = await createAdmin();
    await admin.importCustomers('Name,Address\nAlfa,Km 5\nAlfa,Km 9');
    await admin.importCustomers('Name,Address,Lat,Lng\nAlfa,Km 5,1,2\nAlfa,Km 9,3,4');
    expect(await admin.listCustomers()).toMatchObject([{ lat: 1 }, { lat: 3 }]);
  });

  test.each([
    ['a unique name', 'Code,Name\nC1,TOKO SARI'],
    ['a name and a nearby pin', 'Code,Name,Address,Lat,Lng\nC1,Toko Sari,Km 5,-6.3004,106.9'],
  ])('a new code with %s finds the shop that a rep added', async (_evidence, file) => {
    const admin = await createAdmin();
    const { id } = await admin.post('/customers', aCustomer({ name: 'Toko Sari', ...REP_PIN }));
    await admin.importCustomers(file);
    expect(await admin.listCustomers()).toMatchObject([{ id, code: 'C1', ...REP_PIN }]);
  });

  test("the file that gave a rep's shop its code changes nothing the second time", async () => {
    const admin = await createAdmin();
    await admin.post('/customers', aCustomer({ name: 'Toko Sari', lat: -6.2004, lng: 106.8 }));
    await admin.importCustomers(CODED_FILE);
    expect((await admin.importCustomers(CODED_FILE)).unchanged).toBe(1);
  });

  test('a new code does not take a distant shop of the same name', async () => {
    const admin = await createAdmin();
    await admin.post('/customers', aCustomer({ name: 'Toko Sari', ...REP_PIN }));
    expect((await admin.importCustomers(CODED_FILE)).created).toBe(1);
  });

  test('a row that could be either of two customers is a problem', async () => {
    const admin = await createAdmin();
    await admin.importCustomers(CHAIN_FILE);
    const { problems } = await admin.importCustomers('Name,Address,Phone\nAlfa,Km 5,0812');
    expect(problems).toEqual([{ row: 2, message: expect.stringContaining('more than one') }]);
  });

  test.each([1, 2])(
    'a repeated row without a code is a problem in import number %i',
    async (importCount) => {
      const admin = await createAdmin();
      let result;
      for (let count = 0; count < importCount; count++)
        result = await admin.importCustomers('Name,Address\nSari,Km 5\nSARI,Km 5');
      expect(result.problems).toEqual([{ row: 3, message: 'This row repeats row 2.' }]);
    },
  );

  test('two simultaneous imports of one file create each customer once', async () => {
    const admin = await createAdmin();
    const file = ['Name', ...buildArray(600, (index) => `Shop ${index}`)].join('\n');
    await Promise.all([admin.importCustomers(file), admin.importCustomers(file)]);
    expect(await admin.listCustomers()).toHaveLength(600);
  });

  test('a file whose first rows are already imported adds only the rest', async () => {
    const admin = await createAdmin();
    await admin.importCustomers(CHAIN_FILE.split('\n', 2).join('\n'));
    expect(await admin.importCustomers(CHAIN_FILE)).toMatchObject({ created: 2, unchanged: 1 });
  });
});

describe('customer fields', () => {
  test('an empty cell keeps the stored value', async () => {
    const admin = await createAdmin();
    const headers = 'Code,Name,Phone,Address,Lat,Lng,Category,Grade,Notes';
    await admin.importCustomers(`${headers}\n1,Sari,0812,Km 5,1,2,Kiosk,a,Cash only`);
    expect((await admin.importCustomers(`${headers}\n1,,,,,,,,`)).unchanged).toBe(1);
  });

  test("an imported customer is not its owner's new customer", async () => {
    const admin = await createAdmin();
    const rep = await fixture.addMember(admin);
    await admin.importCustomers(`Name,Owner\nSari,${rep.email.toUpperCase()}`);
    expect(await admin.listCustomers()).toMatchObject([{ ownerId: rep.id, createdBy: null }]);
  });

  test.each([
    ['Owner', 'nobody@example.com'],
    ['Grade', 'Z'],
  ])('an unknown %s is a problem that quotes it', async (header, value) => {
    const admin = await createAdmin();
    const { problems } = await admin.importCustomers(`Name,${header}\nSari,${value}`);
    expect(problems).toEqual([{ row: 2, message: expect.stringContaining(`“${value}”`) }]);
  });

  test('a new category is created once, regardless of letter case and accents', async () => {
    const admin = await createAdmin();
    const { cursor } = await admin.pullChanges();
    await admin.importCustomers('Name,Category\nA,Café\nB,CAFE\nC,kiosk');
    expect((await admin.pullChanges(cursor)).categories).toMatchObject([{ name: 'Café' }]);
  });

  test('an invalid phone is added to the notes once', async () => {
    const admin = await createAdmin();
    await admin.importCustomers('Name,Phone,Notes\nSari,4687/4688,Cash only');
    await admin.importCustomers('Name,Phone\nSari,4687/4688');
    expect(await admin.listCustomers()).toMatchObject([
      { phone: '', notes: 'Cash only\nPhone: 4687/4688' },
    ]);
  });

  test('the preview has a notice for an invalid phone', async () => {
    const admin = await createAdmin();
    const { notices } = await admin.importCustomers('Name,Phone\nSari,ext. 12', { dryRun: true });
    expect(notices).toEqual([{ row: 2, message: expect.stringContaining('goes in the notes') }]);
  });
});

describe('products', () => {
  test('a file of SKUs and prices changes the prices', async () => {
    const admin = await createAdmin();
    const product = await admin.post('/products', aProduct({ sku: 'TEA-1' }));
    await admin.importProducts('SKU,Price\nTEA-1,13');
    expect(await admin.listProducts()).toEqual([{ ...product, unitPrice: '13.00' }]);
  });

  test('a file with SKUs and an unused column updates prices if columns.name is []', async () => {
    const admin = await createAdmin();
    await admin.post('/products', aProduct({ sku: 'TEA-1' }));
    const columns = { name: [] };
    const result = await admin.importProducts('SKU,Price,Supplier\nTEA-1,13,Sari', { columns });
    expect(result.updated).toBe(1);
  });

  test('products without a SKU match by name and unit', async () => {
    const admin = await createAdmin();
    await admin.importProducts('Name,Unit,Price\nTea,box,2\nTea,case,40');
    const result = await admin.importProducts('Name,Unit,Price\nTea,box,2\nTea,case,42');
    expect(result).toMatchObject({ created: 0, updated: 1, unchanged: 1 });
  });

  test('a new SKU finds the product that has none', async () => {
    const admin = await createAdmin();
    await admin.importProducts('Name,Price\nTea,2');
    await admin.importProducts('SKU,Name,Price\n007,Tea,2');
    expect(await admin.listProducts()).toMatchObject([{ sku: '007' }]);
  });

  test('a new product without a price is a problem', async () => {
    const admin = await createAdmin();
    expect(await admin.importProducts('Name,Price\nTea,\nRice,4')).toMatchObject({
      created: 1,
      problems: [{ row: 2, message: 'The price of “Tea” is missing.' }],
    });
  });
});

test.each([
  ['products', 'products', 'Name,Price', LIMITS.products],
  ['categories', 'customers', 'Name,Category', LIMITS.categories],
])(
  'a file past the limit of %s is rejected before any write',
  async (_limit, kind, headers, limit) => {
    const admin = await createAdmin();
    const file = [headers, ...buildArray(limit + 1, (index) => `Entry ${index},${index}`)].join(
      '\n',
    );
    const { body } = await admin.upload(kind, file);
    expect([body.code, (await admin.pullChanges())[kind]]).toEqual(['team_full', []]);
  },
);

describe.each(['csv', 'xlsx'])('a %s export', (format) => {
  const NAMES = [
    '=1+1',
    "'=quoted",
    "'t Hoekje",
    'Café "Ñu"; 好运, 2',
    '-',
    '007',
    'Total',
    '_x0041_ <&> 😀',
  ];

  test('of customers imports as unchanged', async () => {
    const admin = await createAdmin();
    for (const [index, name] of NAMES.entries()) {
      const code = index % 2 === 0 ? `00${index}` : '';
      await admin.post(
        '/customers',
        aCustomer({ name, code, phone: '+62 812', notes: '- a\r\n- b' }),
      );
    }
    const result = await admin.importCustomers(await admin.get(`/exports/customers.${format}`));
    expect(result).toMatchObject({ unchanged: NAMES.length, problems: [] });
  });

  test('of products imports as unchanged', async () => {
    const admin = await createAdmin();
    for (const [index, name] of NAMES.entries()) {
      const sku = index % 2 === 0 ? `00${index}` : '';
      await admin.post(
        '/products',
        aProduct({ name, sku, unitPrice: LIMITS.amount, active: index > 0 }),
      );
    }
    const result = await admin.importProducts(await admin.get(`/exports/products.${format}`));
    expect(result).toMatchObject({ unchanged: NAMES.length, problems: [] });
  });
});
