import { randomUUID } from 'node:crypto';
import { IMPORT_HEADERS } from '../../../src/domain/imports';
import { sendImportRequest } from '../../support/importRequests';
import { aJpeg } from '../../support/jpeg';
import {
  aClockIn,
  aCustomer,
  aLine,
  aPing,
  aProduct,
  at,
  northOfShop,
  SHOP,
  TODAY,
  TOMORROW,
} from '../../support/samples';
import { buildOperation, buildVisit } from '../support/builders';
import { PASSWORD, TEAM_DETAILS } from '../support/fixture';
import type { RequestParts } from './rawRequests';

const MONTH = TODAY.slice(0, 7);
const PERIOD = { from: TODAY, to: TOMORROW };

/** Returns the template's header row and one data row with `values` by field. */
function buildImportRows(kind: keyof typeof IMPORT_HEADERS, values: Record<string, unknown>) {
  const headers = IMPORT_HEADERS[kind];
  return [Object.values(headers), Object.keys(headers).map((field) => values[field] ?? '')];
}

/**
 * Creates a team with a record of every kind. `buildRequest` returns a new request that its route
 * accepts, by default from the team's admin. A route without input needs no entry in `builders`.
 */
export async function createRequestFactory(fixture) {
  const { admin, manager, rep, peer, customer } = await fixture.createTeam();
  const { server, anonymous } = fixture;
  const jpeg = Buffer.from(await aJpeg());
  const product = await admin.post('/products', aProduct());

  const buildCategory = () => ({ id: randomUUID(), name: randomUUID() });
  const buildOrder = (fields = {}) =>
    buildVisit(customer, {
      checkOutAt: at('09:30'),
      displayPhotos: [randomUUID()],
      orderLines: [aLine(2, product)],
      stockLines: [{ productId: product.id, productName: product.name, qty: 0 }],
      expenseLines: [{ type: 'gift', amount: '1.00' }],
      ...fields,
    });
  const createOrder = () => rep.post('/visits', buildOrder({ checkInMocked: true }));
  const createInvite = () => admin.post('/invites', { role: 'rep' });
  const createToken = async () => (await fixture.createAccount()).token;
  const createEmail = async () => (await fixture.createAccount()).email;
  const buildSignUp = () => ({
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    name: 'Sari',
  });

  async function requestCode(path: string, body) {
    await anonymous.post(path, body);
    return { ...body, password: PASSWORD, code: server.codeFor(body.email) };
  }

  const photoId = randomUUID();
  const runId = randomUUID();
  await admin.post('/attendance', aClockIn({ inPhoto: photoId }));
  const visit = await createOrder();
  const report = await rep.post('/reports', { date: TODAY, summary: 'Done' });
  const batch = await admin.post('/order-batches', { id: randomUUID() });
  const { items: entries } = await admin.get(`/order-batches/${batch.id}/entries`);
  const movedCustomer = await rep.post('/customers', aCustomer());
  await rep.post('/customers', { id: movedCustomer.id, ...northOfShop(900) });
  const [pinFlag] = (await admin.get('/flags?category=pin')).items;
  const { categories, grades } = await admin.pullChanges();
  const grade = grades.find(({ code }) => code === 'A');
  await sendImportRequest(
    { serverUrl: server.url, token: admin.token },
    'products',
    'Name,Price\nTea,free',
    { runId },
  );

  const buildCustomerForm = () => ({
    runId: randomUUID(),
    file: buildImportRows('customers', { code: randomUUID(), name: randomUUID(), ...SHOP }),
  });
  const buildProductForm = () => ({
    runId: randomUUID(),
    file: buildImportRows('products', { sku: randomUUID(), name: randomUUID(), unitPrice: '1.50' }),
  });

  let removableGradeId = grades.find(({ code }) => code === 'E').id;

  const builders: Record<string, () => RequestParts | Promise<RequestParts>> = {
    'POST /auth/signup': () => ({ body: buildSignUp() }),
    'POST /auth/verify': async () => ({ body: await requestCode('/auth/signup', buildSignUp()) }),
    'POST /auth/login': async () => ({ body: { email: await createEmail(), password: PASSWORD } }),
    'POST /auth/forgot': async () => ({ body: { email: await createEmail() } }),
    'POST /auth/reset': async () => ({
      body: await requestCode('/auth/forgot', { email: await createEmail() }),
    }),
    'POST /auth/password': async () => ({
      token: await createToken(),
      body: { currentPassword: PASSWORD, password: PASSWORD },
    }),
    'POST /auth/logout': async () => ({ token: await createToken() }),
    'PATCH /me': () => ({ body: { name: 'Dewi' } }),

    'POST /teams': async () => ({ token: await createToken(), body: TEAM_DETAILS }),
    'PATCH /teams/current': async () => ({
      token: (await fixture.createAdmin()).token,
      body: TEAM_DETAILS,
    }),
    'POST /invites': () => ({ body: { role: 'rep', managerId: manager.id } }),
    'POST /invites/withdraw': async () => ({ body: await createInvite() }),
    'POST /invites/redeem': async () => ({
      token: await createToken(),
      body: await createInvite(),
    }),
    'PATCH /members/{id}': () => ({ path: { id: peer.id }, body: { active: true } }),
    'GET /members/{id}/assignments': () => ({ path: { id: rep.id }, query: PERIOD }),
    'POST /members/{id}/deactivate': async () => {
      await admin.patch(`/members/${peer.id}`, { active: true });
      await admin.post('/customers', aCustomer({ ownerId: peer.id }));
      return { path: { id: peer.id }, body: { customersTo: admin.id, stopsTo: admin.id } };
    },
    'POST /customers/handover': () => ({
      body: { customerIds: [movedCustomer.id], ownerId: peer.id },
    }),
    'POST /plans/handover': () => ({ body: { userId: rep.id, recipientId: peer.id, ...PERIOD } }),

    'POST /categories': () => ({ body: buildCategory() }),
    'POST /grades': () => ({ body: grade }),
    'POST /categories/{id}/remove': async () => ({
      path: await admin.post('/categories', buildCategory()),
      body: { replacementId: null },
    }),
    'POST /grades/{id}/remove': async () => {
      await admin.sendRequest('POST', `/grades/${removableGradeId}/remove`, {
        replacementId: null,
      });
      removableGradeId = randomUUID();
      await admin.post('/grades', { id: removableGradeId, code: 'E', color: '#000000' });
      return { path: { id: removableGradeId }, body: { replacementId: null } };
    },

    'POST /imports/customers': () => ({ form: buildCustomerForm() }),
    'POST /imports/customers/columns': () => ({ form: buildCustomerForm() }),
    'POST /imports/products': () => ({ form: buildProductForm() }),
    'POST /imports/products/columns': () => ({ form: buildProductForm() }),
    'GET /imports/runs/{id}': () => ({ path: { id: runId } }),
    'GET /imports/runs/{id}/problems.csv': () => ({ path: { id: runId } }),
    'GET /imports/runs/{id}/problems.xlsx': () => ({ path: { id: runId } }),

    'POST /sync': () => ({ body: { operations: [buildOperation('visits', buildOrder())] } }),
    'POST /customers': () => ({ body: aCustomer() }),
    'POST /products': () => ({ body: aProduct() }),
    'POST /attendance': () => ({ body: aClockIn() }),
    'POST /visits': () => ({ body: buildOrder() }),
    'POST /reports': () => ({ body: { date: TODAY, status: 'draft' } }),
    'POST /plans': () => ({ body: { userId: rep.id, date: TODAY, customerId: customer.id } }),
    'POST /orderCorrections': async () => ({
      body: {
        id: randomUUID(),
        visitId: (await createOrder()).id,
        reason: 'Miscounted',
        orderLines: [aLine(1, product)],
      },
    }),
    'POST /attendanceCorrections': () => ({
      body: {
        id: randomUUID(),
        userId: rep.id,
        date: TODAY,
        reason: 'Started early',
        inAt: at('07:00'),
        outAt: at('11:00'),
      },
    }),
    'POST /orderBatchReceipts': () => ({
      body: { batch: { ...batch, id: randomUUID() }, entries },
    }),
    'POST /targets': () => ({ body: { userId: rep.id, month: MONTH, visits: 1 } }),
    'POST /flags': () => ({ body: { id: pinFlag.id, status: 'seen' } }),
    'POST /guidance': () => ({
      body: { id: randomUUID(), refType: 'visit', refId: visit.id, text: 'Good' },
    }),
    'POST /pings': () => ({ body: { pings: [aPing(at('09:00')), aPing(at('09:05'), 200)] } }),
    'PUT /photos/{id}': () => ({ path: { id: photoId }, body: jpeg }),
    'GET /photos/{id}': () => ({ path: { id: photoId } }),

    'GET /exports/{kind}.{format}': () => ({ path: { kind: 'orders', format: 'csv' } }),
    'POST /order-batches': async () => {
      await createOrder();
      return { body: { id: randomUUID() } };
    },
    'GET /order-batches/{id}/entries': () => ({ path: { id: batch.id } }),
    'GET /order-batches/{id}.{format}': () => ({ path: { id: batch.id, format: 'csv' } }),

    'GET /pin-moves/{id}': () => ({ path: { id: pinFlag.recordId } }),
    'GET /guidance': () => ({ query: { refType: 'visit', refId: visit.id } }),
    'GET /map/tiles/{z}/{x}/{y}': () => ({ path: { z: 1, x: 1, y: 1 } }),
    'POST /geo/reverse': () => ({ body: SHOP }),
    'GET /plans': () => ({ query: { userId: rep.id, ...PERIOD } }),
    'GET /targets': () => ({ query: { month: MONTH } }),
    'GET /insights': () => ({ query: { month: MONTH } }),
    'GET /insights/records': () => ({ query: { month: MONTH, kind: 'orders' } }),
    'GET /visits/{id}': () => ({ path: { id: visit.id } }),
    'GET /activity/{id}': () => ({ path: { id: rep.id } }),
    'GET /attendance': () => ({ query: { month: MONTH } }),
    'GET /reports/{id}': () => ({ path: { id: report.id } }),
  };
  await admin.put(`/photos/${photoId}`, jpeg);

  const records = [
    admin,
    manager,
    rep,
    customer,
    product,
    visit,
    report,
    batch,
    grade,
    categories[0],
  ];
  return {
    admin,
    storedIds: [photoId, runId, ...records.map(({ id }) => id)],
    buildRequest: async (routeName: string): Promise<RequestParts> => ({
      token: admin.token,
      ...(await builders[routeName]?.()),
    }),
  };
}
