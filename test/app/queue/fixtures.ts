import { BackendError } from '../../../src/api/backendError';
import { Problem } from '../../../src/domain/problems';
import { readQueue } from '../../../src/services/queue/items';
import { ZONE } from '../../support/samples';
import { clockIn, takePhoto } from '../sync/fieldWork';

/** Makes `backend` reject each operation that matches `predicate` with `admins_only`. */
export function rejectOperations(backend, predicate) {
  backend.refuse((operation) => predicate(operation) && new Problem('admins_only'));
}

export async function syncAndReadQueue({ book }) {
  await book.sync.run();
  return book.db.read((sql) => readQueue(sql, ZONE));
}

/** Clocks in with a selfie whose first upload is rejected, and returns the photo's queue item. */
export async function createFailedPhoto(phone) {
  const error = new BackendError('refused', { code: 'not_an_image', message: 'Not a picture.' });
  phone.device.line.fail(error, { only: 'uploadPhoto', times: 1 });
  await clockIn(phone, undefined, await takePhoto(phone));
  const [item] = await syncAndReadQueue(phone);
  return item;
}
