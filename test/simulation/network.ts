// Every request and response waits here until a step delivers or drops it. The server therefore
// handles one request at a time, in an order that depends only on the seed.
import { BackendError, type Failure } from '../../src/api/backendError';
import type { Push, PushAnswer } from '../../src/domain/operations';
import type { Call } from '../support/line';
import type { SimulatedPhone } from './phone';

export interface Request {
  label: string;
  phone: SimulatedPhone;
  call: Call;
  /** Set once the server has handled the request. */
  response?: PromiseSettledResult<unknown>;
  send(): Promise<unknown>;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

type PushListener = (senderId: string, push: Push, response: PushAnswer) => void;

function describeCall({ name, args }: Call) {
  if (name !== 'push') return name;
  return `push [${(args[0] as Push).operations.map(({ kind }) => kind).join(' ')}]`;
}

export class SimulatedNetwork {
  /** The requests whose callers are still waiting, oldest first. */
  readonly pendingRequests = new Set<Request>();
  /** The requests that failed for their callers but can still reach the server. */
  readonly delayedRequests = new Set<Request>();
  /** The pushes and uploads that the server has handled. */
  readonly handledWrites = new Set<Request>();
  private requestCount = 0;

  constructor(private readonly onPush: PushListener) {}

  connectPhone(phone: SimulatedPhone) {
    phone.device.line.intercept((call, send) => {
      if (phone.isOffline) return Promise.reject(new BackendError('unreachable'));
      const label = `#${++this.requestCount} ${describeCall(call)}`;
      return new Promise((resolve, reject) => {
        this.pendingRequests.add({ label, phone, call, send, resolve, reject });
      });
    });
  }

  /** Sends `request` to the server and stores the first response. Throws any error but a 401. */
  async deliverRequest(request: Request) {
    const { call, phone } = request;
    const [response] = await Promise.allSettled([request.send()]);
    if (response.status === 'rejected' && response.reason.failure !== 'signed_out')
      throw new Error(`Request ${request.label} failed`, { cause: response.reason });
    if (response.status === 'fulfilled' && call.name === 'push')
      this.onPush(phone.user.id, call.args[0] as Push, response.value as PushAnswer);

    request.response ??= response;
    this.delayedRequests.delete(request);
    if (call.name !== 'pull') this.handledWrites.add(request);
  }

  deliverResponse(request: Request) {
    const response = request.response!;
    this.pendingRequests.delete(request);
    if (response.status === 'fulfilled') request.resolve(response.value);
    else request.reject(response.reason);
  }

  failRequest(request: Request, failure: Failure) {
    this.pendingRequests.delete(request);
    request.reject(new BackendError(failure));
  }
}
