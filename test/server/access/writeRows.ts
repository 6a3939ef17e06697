// One or more rows per route that writes, except the routes of the operation kinds.
import { randomUUID } from 'node:crypto';
import { TOMORROW } from '../../support/samples';
import { PASSWORD, TEAM_DETAILS } from '../support/fixture';
import {
  ADMIN,
  ADMIN_SCOPED,
  ANY_ACCOUNT,
  assignToNonSuperiors,
  MANAGERS_ONLY,
  OWNER,
  OWNER_AND_ABOVE,
  PUBLIC,
  SIGN_IN,
  TEAMLESS,
} from './policies';
import { buildImportBody, getEmail, getSignUpEmail, JPEG, MAILED_CODE } from './scenario';

/** A hand-over from the owner to the owner is invalid. */
const STOP_HANDOVER = { ...OWNER_AND_ABOVE, owner: '400 invalid' };
const DATE_RANGE = { from: TOMORROW, to: TOMORROW };

const createLabelRemovalRows = (idKey: 'category' | 'grade') => [
  { policy: ADMIN, params: (ids) => ({ id: ids[idKey] }), body: () => ({ replacementId: null }) },
  {
    title: 'replacementId',
    policy: ADMIN,
    params: (_ids, caller) => ({ id: caller.ownTeamIds[idKey] }),
    body: (ids) => ({ replacementId: ids[idKey] }),
  },
];

/** Returns a row that changes a rep of the caller's own team, with the owner's id in `fieldName`. */
const createMemberReferenceRow = (fieldName: string, otherFields = {}) => ({
  title: fieldName,
  policy: ADMIN,
  params: (_ids, caller) => ({ id: caller.ownTeamIds.rep }),
  body: (ids) => ({ ...otherFields, [fieldName]: ids.owner }),
});

export const WRITE_ROWS = {
  'POST /auth/signup': {
    policy: PUBLIC,
    body: (_ids, { id }) => ({ email: getSignUpEmail(id), password: PASSWORD, name: 'Sari' }),
  },
  'POST /auth/verify': {
    policy: PUBLIC,
    body: (_ids, { id }) => ({ email: getSignUpEmail(id), password: PASSWORD, code: MAILED_CODE }),
  },
  'POST /auth/login': {
    policy: SIGN_IN,
    body: (_ids, { email }) => ({ email, password: PASSWORD }),
  },
  'POST /auth/forgot': { policy: PUBLIC, body: (_ids, { email }) => ({ email }) },
  'POST /auth/reset': {
    policy: SIGN_IN,
    body: (_ids, { email }) => ({ email, password: PASSWORD, code: MAILED_CODE }),
  },
  'POST /auth/password': {
    policy: ANY_ACCOUNT,
    body: () => ({ currentPassword: PASSWORD, password: PASSWORD }),
  },
  'POST /auth/logout': { policy: ANY_ACCOUNT },
  'PATCH /me': { policy: ANY_ACCOUNT, body: () => ({ name: 'Renamed' }) },

  'POST /teams': { policy: TEAMLESS, body: () => TEAM_DETAILS },
  'PATCH /teams/current': { policy: ADMIN_SCOPED, body: () => ({ name: 'Renamed' }) },
  'POST /invites': { policy: ADMIN, body: (ids) => ({ role: 'admin', managerId: ids.owner }) },
  'POST /invites/redeem': {
    policy: TEAMLESS,
    body: (ids) => ({ code: ids.inviteCode }),
    // The code is the credential, so a valid one differs from an unknown one by design.
    isIdCredential: true,
  },
  'POST /invites/withdraw': { policy: ADMIN_SCOPED, body: (ids) => ({ code: ids.inviteCode }) },

  'PATCH /members/:id': [
    {
      title: "become the owner's manager",
      policy: ADMIN,
      params: (ids) => ({ id: ids.owner }),
      body: (_ids, caller) => ({ managerId: caller.id }),
    },
    {
      title: 'become an admin',
      policy: ADMIN_SCOPED,
      params: (_ids, caller) => ({ id: caller.id }),
      body: () => ({ role: 'admin', timeZone: 'UTC' }),
    },
    createMemberReferenceRow('managerId', { timeZone: 'UTC' }),
    createMemberReferenceRow('subordinatesTo', { timeZone: 'UTC' }),
  ],
  'POST /members/:id/deactivate': [
    { policy: ADMIN, params: (ids) => ({ id: ids.owner }), body: () => ({}) },
    createMemberReferenceRow('customersTo'),
    createMemberReferenceRow('stopsTo'),
    createMemberReferenceRow('subordinatesTo'),
  ],
  'POST /customers/handover': [
    {
      title: 'from the owner',
      policy: { ...OWNER_AND_ABOVE, ...assignToNonSuperiors(MANAGERS_ONLY) },
      body: (ids, caller) => ({ customerIds: [ids.customer], ownerId: caller.id }),
    },
    {
      title: 'to the owner',
      policy: OWNER_AND_ABOVE,
      body: (ids) => ({ customerIds: [ids.subordinateCustomer], ownerId: ids.owner }),
    },
  ],
  'POST /plans/handover': [
    {
      title: 'from the owner',
      policy: STOP_HANDOVER,
      body: (ids, caller) => ({ ...DATE_RANGE, userId: ids.owner, recipientId: caller.id }),
    },
    {
      title: 'to the owner',
      policy: OWNER_AND_ABOVE,
      body: (ids, caller) => ({
        ...DATE_RANGE,
        userId: caller.ownTeamIds.rep,
        recipientId: ids.owner,
      }),
    },
  ],

  'POST /categories': {
    policy: ADMIN_SCOPED,
    body: (ids) => ({ id: ids.category, name: 'Bakery' }),
  },
  'POST /grades': {
    // The id is new to another team, which already has a grade A.
    policy: { ...ADMIN, otherTeamAdmin: '409 label_taken' },
    body: (ids) => ({ id: ids.grade, code: 'A', color: '#000000' }),
  },
  'POST /categories/:id/remove': createLabelRemovalRows('category'),
  'POST /grades/:id/remove': createLabelRemovalRows('grade'),

  'PUT /photos/:id': {
    policy: OWNER,
    params: (ids) => ({ id: ids.pendingPhoto }),
    body: () => JPEG,
  },
  'POST /order-batches': {
    policy: { ...ADMIN, otherTeamAdmin: '409 no_waiting_orders' },
    body: () => ({ id: randomUUID() }),
  },
  'POST /imports/customers': {
    policy: ADMIN_SCOPED,
    body: (ids) => buildImportBody(`Name,Owner email\nToko Baru,${getEmail(ids.owner)}`),
  },
  'POST /imports/products': {
    policy: ADMIN_SCOPED,
    body: () => buildImportBody('Name,Unit price\nJasmine tea,1.00'),
  },
};
