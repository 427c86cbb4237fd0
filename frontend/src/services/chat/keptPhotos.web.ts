import type { PickedPhoto } from '../photoPicker';
import type { KeptPhotos } from './types';

const TABLE = 'photos';

/** One address for each photo, so that each can be released. */
const opened = new Map<string, PickedPhoto>();

/** Settles once the transaction has committed. */
function inTable<Result>(
  mode: IDBTransactionMode,
  step: (table: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise<IDBDatabase>((resolve, reject) => {
    const opening = indexedDB.open('unsent-photos');
    opening.onupgradeneeded = () => opening.result.createObjectStore(TABLE);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error ?? new Error('Not opened.'));
  }).then((database) =>
    new Promise<Result>((resolve, reject) => {
      const transaction = database.transaction(TABLE, mode);
      const request = step(transaction.objectStore(TABLE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () =>
        reject(transaction.error ?? new Error('Not saved.'));
    }).finally(() => database.close()),
  );
}

export const keptPhotos: KeptPhotos = {
  async keep(id, { file }) {
    if (!file) throw new Error('The browser gave no file.');
    // A copy of the bytes: a browser may store a picked file as a mere reference to it.
    const copy = new File([await file.arrayBuffer()], file.name, {
      type: file.type,
    });
    await inTable('readwrite', (table) => table.put(copy, id));
  },
  async read(id) {
    const file = await inTable(
      'readonly',
      (table) => table.get(id) as IDBRequest<File | undefined>,
    );
    if (!file) return null;
    const photo = opened.get(id) ?? { file, uri: URL.createObjectURL(file) };
    opened.set(id, photo);
    return photo;
  },
  async discard(id) {
    const photo = opened.get(id);
    if (photo) URL.revokeObjectURL(photo.uri);
    opened.delete(id);
    await inTable('readwrite', (table) => table.delete(id));
  },
};
