// A photo is `taken` until its record is in the outbox, then `waiting`, `failed` or `sent`.
// One that came from the server is `fetched`.
import { toInstant } from '../domain/days';
import type { Book } from './book';

async function keep(
  book: Book,
  id: string,
  jpeg: Uint8Array,
  state: 'taken' | 'fetched',
): Promise<void> {
  await book.photos.write(id, jpeg);
  await book.db.write((tx) =>
    tx.run('INSERT OR IGNORE INTO photos (id, state, kept_at) VALUES (?, ?, ?)', [
      id,
      state,
      toInstant(book.clock.now()),
    ]),
  );
}

/** Keeps a new photo on this device and answers with its id. */
export async function keepPhoto(book: Book, jpeg: Uint8Array): Promise<string> {
  const id = book.newId();
  await keep(book, id, jpeg, 'taken');
  return id;
}

/** An address to show a photo from. One that is not on this device is fetched from the server first. */
export async function photoUri(book: Book, id: string): Promise<string | null> {
  const here = await book.photos.uri(id);
  if (here) return here;
  await keep(book, id, await book.backend.downloadPhoto(id), 'fetched');
  return book.photos.uri(id);
}

/** Deletes every photo in the state `fetched`. `photoUri` downloads them again on demand. */
export async function deleteDownloadedPhotos({ db, photos }: Book): Promise<void> {
  const rows = await db.read((sql) =>
    sql.all<{ id: string }>("SELECT id FROM photos WHERE state = 'fetched'"),
  );
  for (const { id } of rows) {
    await photos.remove(id);
    await db.write((tx) => tx.run('DELETE FROM photos WHERE id = ?', [id]));
  }
}
