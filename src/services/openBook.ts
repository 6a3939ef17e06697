// Opens each book once per process, so that the screens and the background task share one queue.
import { Book } from './book';
import type { Device } from './platform';
import type { Session } from './session';
import { LocalDatabase } from './store/database';
import { migrate } from './store/migrations';
import { getRecord } from './store/records';

const booksByDevice = new WeakMap<Device, Map<string, Promise<Book>>>();

/** Names the database and the photo folder. Stored data is found by it, so it must never change. */
function bookName({ serverUrl, user }: Session): string {
  const serverHash = [...serverUrl].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return `${user.id}-${serverHash.toString(16)}`;
}

/** The book of a signed-in member, or null for someone who has no team yet. Needs no network. */
export async function openBook(device: Device, session: Session): Promise<Book | null> {
  const { serverUrl, token, user, team } = session;
  if (!team) return null;
  const name = bookName(session);

  const open = async (): Promise<Book> => {
    const connection = await device.openDatabase(name);
    await migrate(connection);
    const book = new Book(
      device,
      user.id,
      new LocalDatabase(connection),
      device.openPhotoFolder(name),
      { serverUrl, token },
    );
    const known = await book.db.read((sql) => getRecord(sql, 'members', user.id));
    if (!known) await book.remember({ team, user: { ...user, teamId: team.id } });
    return book;
  };

  const booksByName = booksByDevice.get(device) ?? new Map<string, Promise<Book>>();
  booksByDevice.set(device, booksByName);
  const opening = booksByName.get(name) ?? open();
  booksByName.set(name, opening);
  try {
    const book = await opening;
    book.connectAs({ serverUrl, token });
    return book;
  } catch (error) {
    booksByName.delete(name);
    throw error;
  }
}
