import { EventEmitter, once } from 'node:events';
import type { Interceptor } from '../support/line';

/** Records the outcome of every request that passes through `recordRequest`. */
export function createTrafficLog() {
  const events = new EventEmitter();
  const operationResults = [];
  /** The server's error codes, or the client's failure type if there was no response. */
  const errorCodes = new Set<string>();

  const recordRequest: Interceptor = async ({ name }, sendRequest) => {
    try {
      const response = await sendRequest();
      if (name === 'push') operationResults.push(...response.results);
      events.emit('success');
      return response;
    } catch (error) {
      errorCodes.add(error.body?.code ?? error.failure);
      throw error;
    }
  };

  async function waitForSuccesses(responseCount: number) {
    for (let index = 0; index < responseCount; index++) await once(events, 'success');
  }

  return { operationResults, errorCodes, recordRequest, waitForSuccesses };
}
