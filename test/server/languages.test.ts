import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { refusalOf } from '../../server/src/http/refusals';
import { matchColumns } from '../../server/src/imports/parser/matchColumns';
import { IMPORT_KINDS, listImportFields } from '../../src/domain/imports';
import { Problem } from '../../src/domain/problems';
import * as es from '../../src/domain/wording/es';
import * as zh from '../../src/domain/wording/zh';
import { aCustomer } from '../support/samples';
import { getRejectionMessage } from './imports/fixtures';
import { buildOperation } from './support/builders';
import { createServerFixture, TEAM_DETAILS } from './support/fixture';

const fixture = createServerFixture();

const SPANISH = { 'accept-language': 'es-MX' };
const CHINESE = { 'accept-language': 'zh-Hans-CN' };

describe('a refusal', () => {
  test.each([
    ['es-419', 'Inicia sesión para continuar.'],
    ['zh-Hans-CN', '请先登录。'],
    ['fr, en;q=0.5, es;q=0.8', 'Inicia sesión para continuar.'],
    ['es;q=0', 'Sign in to go on.'],
    ['fr', 'Sign in to go on.'],
    ['*', 'Sign in to go on.'],
    ['', 'Sign in to go on.'],
    [';;q=,', 'Sign in to go on.'],
  ])('follows Accept-Language: %s', async (acceptLanguage, message) => {
    const headers = { 'accept-language': acceptLanguage };
    const { body } = await fixture.anonymous.sendRequest('GET', '/me', undefined, headers);
    expect(body).toEqual({ code: 'unauthorized', message });
  });

  test('of a field keeps the field name and translates the rule', async () => {
    const { body } = await fixture.anonymous.sendRequest('POST', '/auth/forgot', {}, SPANISH);
    expect(body.message).toBe('email: Este campo es obligatorio.');
  });

  test('of an operation is in the language of its own push', async () => {
    const { rep, peer } = await fixture.createTeam();
    const push = { operations: [buildOperation('customers', aCustomer({ name: '' }))] };
    const responses = await Promise.all([
      rep.post('/sync', push, SPANISH),
      peer.post('/sync', push, CHINESE),
    ]);
    expect(responses.map(({ results }) => results[0].error.message)).toEqual([
      'name: Este campo es obligatorio.',
      'name：此项必填。',
    ]);
  });

  test.each([
    ['team_full', { field: 'members', limit: 500 }, 'Un equipo puede tener hasta 500 miembros.'],
    ['too_many_tries', { unit: 'minutes', unitCount: 1 }, 'en 1 minuto.'],
    ['too_many_tries', { unit: 'hours', unitCount: 23 }, 'en 23 horas.'],
  ])('%s translates its nested term %j', (code, values, expectedText) => {
    expect(refusalOf(new Problem(code, values), 'es').error.message).toContain(expectedText);
  });
});

test.each([
  [SPANISH, 'Tu código de Roundbook', /es \d{6}\.\n\nEs válido por 10 minutos/],
  [CHINESE, '你的 Roundbook 验证码', /验证码是 \d{6}。/],
])('a mail follows %j', async (headers, subject, textPattern) => {
  const email = `${randomUUID()}@example.com`;
  const details = { email, name: 'Ana', password: 'a long password' };
  await fixture.anonymous.post('/auth/signup', details, headers);
  expect(fixture.server.mails.at(-1)).toEqual({
    to: email,
    subject,
    text: expect.stringMatching(textPattern),
  });
});

test('a new team has its starting categories in the language of its founder', async () => {
  const founder = await fixture.createAccount();
  await founder.post('/teams', TEAM_DETAILS, SPANISH);
  const { categories } = await founder.pullChanges();
  expect(
    categories
      .map(({ name }) => name)
      .sort()
      .join(),
  ).toBe('Abarrotes,Farmacia,Mayorista,Minimercado,Quiosco');
});

describe('an import', () => {
  function importCustomers(admin, csv: string, headers, runId = randomUUID()) {
    const body = new FormData();
    body.append('runId', runId);
    body.append('file', new Blob([csv]), 'list.csv');
    return admin.post('/imports/customers', body, headers);
  }

  test('reports parse and lookup problems in the request language', async () => {
    const csv = 'Nombre,Clase,Archivado\nLa Esquina,,quizá\nEl Sol,Z,\n';
    const { problems } = await importCustomers(await fixture.createAdmin(), csv, SPANISH);
    expect(problems).toEqual([
      { row: 2, message: 'Archivado “quizá”: Usa sí o no.' },
      { row: 3, message: 'El equipo no tiene la clase “Z”.' },
    ]);
  });

  test('names a missing column in the request language', async () => {
    const message = await getRejectionMessage('products', 'Nombre,Color\nTé,rojo\n', {
      language: 'es',
    });
    expect(message).toContain('No se encontró una columna para Precio unitario.');
  });

  test('writes its problem file in the request language', async () => {
    const admin = await fixture.createAdmin();
    const runId = randomUUID();
    await importCustomers(admin, '名称,等级\n好邻居,Z\n', CHINESE, runId);
    const path = `/imports/runs/${runId}/problems.csv`;
    const { body } = await admin.sendRequest('GET', path, undefined, CHINESE);
    expect(body.toString().trim().split('\r\n')).toEqual([
      '原始行号,问题,名称,等级',
      '2,团队没有“Z”等级。,好邻居,Z',
    ]);
  });

  test('that is repeated in another language adds no second remark', async () => {
    const admin = await fixture.createAdmin();
    const csv = 'Code,Name,Phone\nC1,La Esquina,preguntar\n';
    await importCustomers(admin, csv, SPANISH);
    await importCustomers(admin, csv, CHINESE);
    expect((await admin.pullChanges()).customers).toMatchObject([{ notes: 'Teléfono: preguntar' }]);
  });

  test.each(Object.entries({ es, zh }))(
    'recognizes every %s field name as a header',
    (_language, { importFields }) => {
      for (const kind of IMPORT_KINDS) {
        const entries = listImportFields(kind).map((field) => [field, [importFields[field]]]);
        const headers = entries.flatMap(([, fieldHeaders]) => fieldHeaders);
        expect(matchColumns(kind, headers).columns).toEqual(Object.fromEntries(entries));
      }
    },
  );
});
