import { randomUUID } from 'node:crypto';
import { monthOf, shiftMonth } from '../../../src/domain/days';
import { metresNorth, minutesAgo } from '../../support/teamOverHttp';

// Each name has the maximum length of 80 characters.
const MANAGER_NAME =
  'Bartholomew Maximilian Wolfeschlegelsteinhausen de la Fuente y Santamaría-Ortega';
const REP_NAME = 'Raden Ayu Dewi Kusumawardhani Prameswari Notonegoro Hadiningrat Lestari Wijayati';
const SHOP_NAME =
  'Koperasi Serba Usaha Karyawan Sumber Rejeki Makmur Sentosa Cabang Bandung Tengah';
const PRODUCT_NAME =
  'Premium jasmine green tea with wild honey, no added sugar, 24 bottles of 1500 ml';
const REASON = 'The street was flooded, so the owner met me at the warehouse behind the market.';

/** Records a corrected visit with flags, a comment, an expense and an order in the billions. */
async function addLargeVisit({ admin, manager, rep, shop }) {
  const product = await admin.addProduct({ name: PRODUCT_NAME, unitPrice: '999999.99' });
  const orderLine = { productId: product.id, qty: 99_999, unitPrice: '987654.32' };
  const visit = await rep.addVisit(shop, {
    checkInLat: metresNorth(520).lat,
    checkOutAt: minutesAgo(40),
    outOfRangeReason: REASON,
    orderLines: [orderLine],
    stockLines: [{ productId: product.id, qty: 0 }],
    expenseLines: [{ type: 'promotion', amount: '100000.00' }],
  });
  await manager.post('/orderCorrections', {
    id: randomUUID(),
    visitId: visit.id,
    orderLines: [{ ...orderLine, qty: 88_888 }],
    reason: REASON,
  });
  const comment = { refType: 'visit', refId: visit.id };
  await manager.post('/guidance', { id: randomUUID(), ...comment, text: 'Why so far away?' });
  await rep.post('/guidance', { id: randomUUID(), ...comment, text: REASON });
  return visit;
}

/** Adds to `team` a manager, and a rep whose day has the longest names and very large amounts. */
export async function seedManagedTeam({ admin, today, join }) {
  const manager = await join(MANAGER_NAME, { role: 'manager' });
  const rep = await join(REP_NAME, { managerId: manager.id });
  const [shop, movedShop] = await Promise.all([
    rep.addCustomer({ name: SHOP_NAME }),
    rep.addCustomer({ name: SHOP_NAME }),
    rep.clockIn(),
  ]);
  const day = { userId: rep.id, date: today };
  for (const { id } of [shop, movedShop]) await manager.post('/plans', { ...day, customerId: id });
  const visit = await addLargeVisit({ admin, manager, rep, shop });

  const target = { userId: rep.id, month: monthOf(today), orderAmount: '999999999999.00' };
  await Promise.all([
    rep.post('/customers', { id: movedShop.id, ...metresNorth(900) }),
    rep.addVisit(shop, { status: 'in_progress', checkInAt: minutesAgo(5) }),
    manager.post('/targets', { ...target, visits: 99_999 }),
    manager.post('/targets', { ...target, month: shiftMonth(target.month, -1) }),
    manager.post('/attendanceCorrections', {
      id: randomUUID(),
      ...day,
      inAt: minutesAgo(200),
      reason: REASON,
    }),
  ]);
  return { manager, rep, visit };
}
