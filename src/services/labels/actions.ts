// These actions need the server. Each stores its result locally, ahead of the next pull.
import type { CategoryInput, GradeInput, LabelCollection, LabelRemoval } from '../../domain/labels';
import type { Book } from '../book';
import { storeChanges } from '../store/serverCopies';

export async function saveCategory(book: Book, input: CategoryInput): Promise<void> {
  const category = await book.backend.saveCategory(input);
  await book.db.write((tx) => storeChanges(tx, { categories: [category] }));
}

export async function saveGrade(book: Book, input: GradeInput): Promise<void> {
  const grade = await book.backend.saveGrade(input);
  await book.db.write((tx) => storeChanges(tx, { grades: [grade] }));
}

/**
 * Removes the label `id` and moves its customers. Calls `onProgress` with the total moved so far
 * after each request. After a failure, another call continues with the remaining customers.
 */
export async function removeLabel(
  book: Book,
  { collection, id, ...removal }: LabelRemoval & { collection: LabelCollection; id: string },
  onProgress: (movedCount: number) => void,
): Promise<void> {
  try {
    let movedCount = 0;
    let hasMore = true;
    while (hasMore) {
      const result = await book.backend.removeLabel(collection, id, removal);
      movedCount += result.movedCount;
      hasMore = result.hasMore;
      onProgress(movedCount);
    }
    await book.db.write((tx) => storeChanges(tx, { [collection]: [{ id, deleted: true }] }));
  } finally {
    // Pulls the moved customers or, after `label_in_use`, those that this device did not have.
    void book.sync.run();
  }
}
