// One or more rows per route that changes nothing.
import { exportKindSchema, hasDateFilter } from '../../../src/domain/exports';
import { recordKindSchema } from '../../../src/domain/insights';
import { SHOP, TODAY, TOMORROW } from '../../support/samples';
import {
  ABOVE_OWNER_SCOPED,
  ADMIN,
  ADMIN_SCOPED,
  ALLOWED,
  allowMembers,
  ANY_ACCOUNT,
  ANY_MEMBER,
  NO_EFFECT,
  OWNER_AND_ABOVE,
  OWNER_AND_ABOVE_SCOPED,
  OWNER_SCOPED,
  PUBLIC,
  TEAM_SCOPED,
} from './policies';
import { buildImportBody, MONTH } from './scenario';

const ANY_ADMIN = { ...ADMIN, otherTeamAdmin: ALLOWED };
const IMPORT_PROBLEMS = { ...ADMIN, otherTeamAdmin: '404 import_expired' };
const ORDER_TOTAL = '37.50';
const DATE_RANGE = { from: TODAY, to: TOMORROW };
const FEED_RECORDS = [
  'attendance',
  'visit',
  'report',
  'stop',
  'target',
  'formerManagerComment',
  'managerComment',
  'pinMove',
];

/** Returns a row that has the id `idKey` as its path parameter. */
const createIdRow = (policy, idKey: string, returnedIds = [idKey]) => ({
  policy,
  params: (ids) => ({ id: ids[idKey] }),
  returnedIds,
});

/** Returns a row for the unfiltered list, and one with the owner's id in each of `filterNames`. */
const createListRows = ({ query = {}, title = '', ...row }, filterNames = ['userId']) => [
  { ...row, title, query: () => query },
  ...filterNames.map((filterName) => ({
    ...row,
    title: `${title} by ${filterName}`.trim(),
    policy: OWNER_AND_ABOVE,
    query: (ids) => ({ ...query, [filterName]: ids.owner }),
  })),
];

/** An export identifies the owner by an email address that contains their id. */
const createExportRows = (kind: string, policy) =>
  createListRows({
    title: kind,
    policy,
    params: () => ({ kind, format: 'csv' }),
    returnedIds: ['owner'],
  });

const createInsightRows = (row) =>
  createListRows({ ...row, policy: OWNER_AND_ABOVE_SCOPED }, ['userId', 'managerId']);

/** `returnedIds` and `returnedText` are in the responses of the allowed callers, and in no others. */
export const READ_ROWS = {
  'POST /imports/customers/columns': { policy: ANY_ADMIN, body: () => buildImportBody('Name\nA') },
  'POST /imports/products/columns': { policy: ANY_ADMIN, body: () => buildImportBody('Name\nA') },
  'GET /imports/customers/template.csv': { policy: ANY_ADMIN },
  'GET /imports/customers/template.xlsx': { policy: ANY_ADMIN },
  'GET /imports/products/template.csv': { policy: ANY_ADMIN },
  'GET /imports/products/template.xlsx': { policy: ANY_ADMIN },
  'GET /imports/runs/:id': createIdRow(ADMIN, 'importRun', []),
  'GET /imports/runs/:id/problems.csv': {
    ...createIdRow(IMPORT_PROBLEMS, 'importRun', []),
    returnedText: 'Toko Maju',
  },
  'GET /imports/runs/:id/problems.xlsx': createIdRow(IMPORT_PROBLEMS, 'importRun', []),

  'GET /health': { policy: PUBLIC },
  'GET /openapi.json': { policy: PUBLIC },
  'GET /map': { policy: PUBLIC },
  'GET /map/tiles/:z/:x/:y': { policy: PUBLIC, params: () => ({ z: 0, x: 0, y: 0 }) },
  'POST /geo/reverse': { policy: ANY_MEMBER, body: () => SHOP },

  'GET /me': { policy: ANY_ACCOUNT },
  'GET /teams/current': { policy: TEAM_SCOPED, returnedIds: ['team'] },
  'GET /invites': { policy: ADMIN_SCOPED, returnedIds: ['inviteCode'] },
  'GET /members/:id/assignments': createIdRow(OWNER_AND_ABOVE, 'owner', []),

  'GET /sync': [
    { title: 'own records', policy: OWNER_SCOPED, returnedIds: FEED_RECORDS },
    {
      title: 'shared records',
      policy: TEAM_SCOPED,
      returnedIds: ['team', 'owner', 'category', 'grade', 'product', 'customer'],
    },
    {
      title: "with the owner's cursor",
      policy: { ...OWNER_SCOPED, otherTeamAdmin: '409 history_changed' },
      query: (ids) => ({ since: `0.${ids.mark}` }),
      returnedIds: FEED_RECORDS,
    },
  ],

  'GET /visits': [
    ...createListRows({ policy: OWNER_AND_ABOVE_SCOPED, returnedIds: ['visit', 'openVisit'] }),
    {
      title: 'by customerId',
      policy: OWNER_AND_ABOVE_SCOPED,
      query: (ids) => ({ customerId: ids.customer }),
      returnedIds: ['visit', 'openVisit'],
    },
  ],
  'GET /visits/:id': createIdRow(OWNER_AND_ABOVE, 'visit'),
  'GET /reports/:id': createIdRow(OWNER_AND_ABOVE, 'report'),
  'GET /pin-moves/:id': createIdRow(OWNER_AND_ABOVE, 'pinMove'),
  'GET /photos/:id': createIdRow(OWNER_AND_ABOVE, 'photo', []),
  'GET /attendance': createListRows({
    policy: OWNER_SCOPED,
    query: { month: MONTH },
    returnedIds: ['attendance'],
  }),
  'GET /plans': createListRows({ policy: OWNER_SCOPED, query: DATE_RANGE, returnedIds: ['stop'] }),
  'GET /targets': {
    policy: OWNER_AND_ABOVE_SCOPED,
    query: () => ({ month: MONTH }),
    returnedIds: ['owner'],
  },

  'GET /activity': { policy: ABOVE_OWNER_SCOPED, returnedIds: ['owner'] },
  'GET /activity/:id': createIdRow(OWNER_AND_ABOVE, 'owner', ['attendance', 'visit', 'report']),
  'GET /flags': { policy: ABOVE_OWNER_SCOPED, returnedIds: ['flag'], returnedText: 'weakFix' },
  'GET /guidance': [
    {
      title: 'of a visit',
      policy: OWNER_AND_ABOVE,
      query: (ids) => ({ refType: 'visit', refId: ids.visit }),
      returnedIds: ['formerManagerComment', 'managerComment'],
    },
    {
      title: 'of a report',
      policy: OWNER_AND_ABOVE,
      query: (ids) => ({ refType: 'report', refId: ids.report }),
    },
  ],
  'GET /guidance/replies': { policy: allowMembers(['manager'], NO_EFFECT), returnedIds: ['visit'] },

  'GET /insights': createInsightRows({
    query: { month: MONTH },
    returnedIds: ['owner', 'product', 'visit'],
    returnedText: ORDER_TOTAL,
  }),
  'GET /insights/records': [
    ...recordKindSchema.options.map((kind) => ({
      title: kind,
      policy: OWNER_AND_ABOVE_SCOPED,
      query: () => ({ month: MONTH, kind }),
      returnedIds: ['owner'],
    })),
    ...createInsightRows({
      title: 'orders of a date',
      query: { month: MONTH, kind: 'orders', date: TODAY },
      returnedIds: ['visit'],
    }),
  ],

  'GET /exports/:kind.:format': [
    ...exportKindSchema.options
      .filter(hasDateFilter)
      .flatMap((kind) => createExportRows(kind, OWNER_AND_ABOVE_SCOPED)),
    ...createExportRows('customers', TEAM_SCOPED),
    {
      title: 'products',
      policy: TEAM_SCOPED,
      params: () => ({ kind: 'products', format: 'csv' }),
      returnedText: 'Jasmine tea',
    },
  ],
  'GET /order-batches': { policy: ADMIN_SCOPED, returnedIds: ['batch'], returnedText: ORDER_TOTAL },
  'GET /order-batches/:id/entries': createIdRow(ADMIN, 'batch', ['visit']),
  'GET /order-batches/:id.:format': {
    policy: ADMIN,
    params: (ids) => ({ id: ids.batch, format: 'csv' }),
    returnedIds: ['owner'],
  },
  'POST /order-batches': {
    title: 'with an existing id',
    policy: { ...ADMIN, otherTeamAdmin: '409 no_waiting_orders' },
    body: (ids) => ({ id: ids.batch }),
    returnedIds: ['batch'],
  },
};
