import { byIds } from '../ledger/teamTables';
import type { Batch } from '../sync/operationContext';

/** A photo belongs to whoever first names it in a record. Naming another's photo gives no right to it. */
export async function claimPhotos(
  { ledger, sender }: Batch,
  ids: readonly (string | null)[],
): Promise<void> {
  for (const photo of byIds(ids))
    if (!(await ledger.photos.one(photo)))
      ledger.photos.put({ ...photo, userId: sender.id, isUploaded: false });
}
