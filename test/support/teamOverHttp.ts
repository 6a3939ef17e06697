import { randomUUID } from 'node:crypto';
import { dayOf } from '../../src/domain/days';

export const PASSWORD = 'a long enough password';

/** Where test shops stand unless they say otherwise. */
export const SHOP = { lat: -6.9147, lng: 107.6098 };

export const metresNorth = (metres, from = SHOP) => ({
  lat: from.lat + metres / 111_195,
  lng: from.lng,
});

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

/** A time zone in which it is now about noon, so that no test on the real clock crosses midnight. */
export function getTimeZoneAtNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** Someone with an account, and short ways to write records as them through the API. */
export async function signUpOverHttp(server, name) {
  const email = `${randomUUID()}@example.com`;
  let token;
  async function call(method, path, body) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const answer = await response.json();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${answer.message}`);
    return answer;
  }
  const post = (path, body) => call('POST', path, body);

  await post('/auth/signup', { email, password: PASSWORD, name });
  const signedIn = await post('/auth/verify', {
    email,
    password: PASSWORD,
    code: await server.mailedCode(email),
  });
  token = signedIn.token;

  return {
    id: signedIn.user.id,
    name,
    email,
    token,
    call,
    post,
    get: (path) => call('GET', path),
    addCustomer: (fields) =>
      post('/customers', { id: randomUUID(), name: 'Toko Sari', ...SHOP, ...fields }),
    addProduct: (fields) => post('/products', { id: randomUUID(), unitPrice: '1.00', ...fields }),
    clockIn: (fields) =>
      post('/attendance', { inAt: minutesAgo(180), inLat: SHOP.lat, inLng: SHOP.lng, ...fields }),
    addVisit: (customer, fields) =>
      post('/visits', {
        id: randomUUID(),
        customerId: customer.id,
        checkInAt: minutesAgo(60),
        checkInLat: customer.lat,
        checkInLng: customer.lng,
        ...fields,
      }),
  };
}

/** A new team with its admin. `join` adds a member by invite. */
export async function teamOverHttp(server) {
  const admin = await signUpOverHttp(server, 'Sinta Dewanti');
  const timeZone = getTimeZoneAtNoon();
  await admin.post('/teams', { name: 'Sinar Trading', timeZone, currency: 'USD' });
  return {
    admin,
    timeZone,
    today: dayOf(Date.now(), timeZone),
    async join(name, { role = 'rep', managerId = null } = {}) {
      const [member, { code }] = await Promise.all([
        signUpOverHttp(server, name),
        admin.post('/invites', { role, managerId }),
      ]);
      await member.post('/invites/redeem', { code });
      return member;
    },
  };
}
