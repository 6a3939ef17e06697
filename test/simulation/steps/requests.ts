import type { Failure } from '../../../src/api/backendError';
import type { Context, Step } from '../context';
import type { Request } from '../network';
import type { SimulatedPhone } from '../phone';
import { pickOptional } from './inputs';

/** How the app sees no connection or a login page, a timeout, and a proxy's 413. */
const NETWORK_FAILURES: Failure[] = ['unreachable', 'timed_out', 'too_large'];

function pickRequest(context: Context, phone: SimulatedPhone, requests: Set<Request>) {
  return pickOptional(
    context,
    [...requests].filter((request) => request.phone === phone),
  );
}

/** Delivers a pending request. Its response may stay in flight until a later step. */
export const deliverMessage: Step = async (context, phone) => {
  const { network, random } = context;
  const request = pickRequest(context, phone, network.pendingRequests);
  if (!request) return;
  if (!request.response) {
    context.logStep(phone, `deliver request ${request.label}`);
    await network.deliverRequest(request);
    if (random.nextBoolean(0.25)) return;
  }
  context.logStep(phone, `deliver response ${request.label}`);
  network.deliverResponse(request);
};

/** Fails a request for the phone. A push or an upload may still reach the server later. */
export const loseRequest: Step = (context, phone) => {
  const { network, random } = context;
  const request = pickRequest(context, phone, network.pendingRequests);
  if (!request || request.response) return;
  const isDelayed = request.call.name !== 'pull' && random.nextBoolean(0.5);
  const failure = random.pickItem(NETWORK_FAILURES);
  context.logStep(phone, `${isDelayed ? 'delay' : 'lose'} request ${request.label}: ${failure}`);
  network.failRequest(request, failure);
  if (isDelayed) network.delayedRequests.add(request);
};

export const loseResponse: Step = async (context, phone) => {
  const { network, random } = context;
  const request = pickRequest(context, phone, network.pendingRequests);
  if (!request) return;
  context.logStep(phone, `lose response ${request.label}`);
  if (!request.response) await network.deliverRequest(request);
  network.failRequest(request, random.pickItem(['unreachable', 'timed_out']));
};

export const deliverDelayedRequest: Step = async (context, phone) => {
  const request = pickRequest(context, phone, context.network.delayedRequests);
  if (!request) return;
  context.logStep(phone, `deliver delayed request ${request.label}`);
  await context.network.deliverRequest(request);
};

export const repeatRequest: Step = async (context, phone) => {
  const request = pickRequest(context, phone, context.network.handledWrites);
  if (!request) return;
  context.logStep(phone, `repeat request ${request.label}`);
  await context.network.deliverRequest(request);
};

/** Limits a pending pull to a small page, so that other steps can fall between its pages. */
export const shortenPage: Step = (context, phone) => {
  const request = pickRequest(context, phone, context.network.pendingRequests);
  if (request?.call.name !== 'pull' || request.response) return;
  const limit = context.random.nextInteger(1, 4);
  context.logStep(phone, `limit ${request.label} to ${limit} records`);
  request.call.args[0] = { ...request.call.args[0], limit };
};

export const toggleSignal: Step = ({ random, logStep }, phone) => {
  if (!phone.isOffline && random.nextBoolean(0.5)) return;
  phone.isOffline = !phone.isOffline;
  logStep(phone, phone.isOffline ? 'go offline' : 'go online');
  if (!phone.isOffline) phone.startAction((book) => book.sync.run());
};
