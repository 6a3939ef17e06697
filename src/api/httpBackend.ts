import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { SECOND, type Clock } from '../domain/clock';
import { toInstant } from '../domain/days';
import { DEFAULT_LANGUAGE } from '../domain/languages';
import { errorBodySchema, SERVER_HEADER, type ErrorBody } from '../domain/problems';
import { createActivityCalls } from './activityCalls';
import { createAdminCalls } from './adminCalls';
import type { Backend, Connect } from './backend';
import { BackendError, failureOf } from './backendError';
import { createOrderBatchCalls } from './exportCalls';
import { createFileCalls } from './fileCalls';
import { createFlagCalls } from './flagCalls';
import { createGuidanceCalls } from './guidanceCalls';
import { createInsightCalls } from './insightCalls';
import { createImportCalls } from './importCalls';
import { createLabelCalls } from './labelCalls';

/** How long someone watching a spinner waits. */
const CALL_TIMEOUT_MS = 15 * SECOND;
const SYNC_TIMEOUT_MS = 30 * SECOND;
/** A photo is a few hundred kilobytes, which takes a minute on thin signal. */
const PHOTO_TIMEOUT_MS = 120 * SECOND;

function bodyOf(response: AxiosResponse): unknown {
  const isOurs = response.headers[SERVER_HEADER] !== undefined;
  if (isOurs && response.status < 300) {
    // axios hands over as text what it cannot parse, as when an answer is cut off.
    if (typeof response.data === 'string' && response.data !== '')
      throw new BackendError('unreachable');
    return response.data;
  }
  const body = isOurs ? errorBodyOf(response) : undefined;
  throw new BackendError(failureOf(response.status, body), body);
}

/** A call that asks for bytes gets its error as bytes too. */
function errorBodyOf({ config, data }: AxiosResponse): ErrorBody | undefined {
  try {
    const inBytes = config.responseType === 'arraybuffer';
    return errorBodySchema.parse(inBytes ? JSON.parse(new TextDecoder().decode(data)) : data);
  } catch {
    return undefined;
  }
}

/** Android reports a call that ran out of time as a plain network error, so the wait tells too. */
function unanswered(error: unknown, waitedMs: number): never {
  if (!isAxiosError(error)) throw error;
  const timedOut = error.code === 'ETIMEDOUT' || waitedMs >= (error.config?.timeout ?? Infinity);
  throw new BackendError(timedOut ? 'timed_out' : 'unreachable');
}

/** Reaches a Roundbook server over HTTP. `getLocale` supplies the `Accept-Language` of each request. */
export function httpConnector(
  clock: Clock,
  getLocale: () => string = () => DEFAULT_LANGUAGE,
): Connect {
  return ({ serverUrl, token }): Backend => {
    const client = create({
      baseURL: serverUrl,
      timeout: CALL_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      validateStatus: null,
      transitional: { clarifyTimeoutError: true },
    });
    const call = <T>(request: AxiosRequestConfig): Promise<T> => {
      const startedAt = clock.now();
      return client
        .request({ ...request, headers: { ...request.headers, 'Accept-Language': getLocale() } })
        .then(bodyOf, (error) => unanswered(error, clock.now() - startedAt)) as Promise<T>;
    };
    const get = <T>(url: string, params?: object): Promise<T> => call({ url, params });
    const post = <T>(url: string, data: object = {}): Promise<T> =>
      call({ method: 'POST', url, data });

    return {
      checkHealth: () => get('/health'),
      signUp: (details) => post('/auth/signup', details),
      verify: (details) => post('/auth/verify', details),
      signIn: (details) => post('/auth/login', details),
      forgotPassword: (email) => post('/auth/forgot', { email }),
      resetPassword: (details) => post('/auth/reset', details),
      changePassword: (change) => post('/auth/password', change),
      getAccount: () => call({ url: '/me' }),
      changeProfile: (data) => call({ method: 'PATCH', url: '/me', data }),
      signOut: () => post('/auth/logout'),
      createTeam: (team) => post('/teams', team),
      createInvite: (invite) => post('/invites', invite),
      redeemInvite: (code) => post('/invites/redeem', { code }),
      ...createAdminCalls(call),
      ...createFileCalls({ serverUrl, token }, clock, getLocale),
      ...createFlagCalls(get),
      ...createGuidanceCalls(get),
      ...createImportCalls(call),
      ...createLabelCalls(post),
      ...createOrderBatchCalls(call),

      push: (data) =>
        call({
          method: 'POST',
          url: '/sync',
          data,
          timeout: SYNC_TIMEOUT_MS,
          headers: { 'Device-Time': toInstant(clock.now()) },
        }),
      pull: (params) => call({ url: '/sync', params, timeout: SYNC_TIMEOUT_MS }),
      uploadPhoto: (id, jpeg) =>
        call({
          method: 'PUT',
          url: `/photos/${id}`,
          // axios sends a view's whole buffer, so it gets a copy of just these bytes.
          data: new Uint8Array(jpeg).buffer,
          timeout: PHOTO_TIMEOUT_MS,
          headers: { 'Content-Type': 'image/jpeg' },
        }),
      downloadPhoto: async (id) =>
        new Uint8Array(
          await call<ArrayBuffer>({
            url: `/photos/${id}`,
            responseType: 'arraybuffer',
            timeout: PHOTO_TIMEOUT_MS,
          }),
        ),

      getMapInfo: () => get('/map'),
      reverseGeocode: ({ lat, lng }) => post('/geo/reverse', { lat, lng }),

      ...createActivityCalls(get),
      ...createInsightCalls(get),
      listPlanItems: (query) => get('/plans', query),
      listTargets: (month) => get('/targets', { month }),
      visits: (query) => get('/visits', query),
      visit: (id) => get(`/visits/${encodeURIComponent(id)}`),
      report: (id) => get(`/reports/${encodeURIComponent(id)}`),
      workedMonth: (query) => get('/attendance', query),
    };
  };
}
