import {v4 as uuid} from 'uuid';
import type {KeyValueStorage} from '../../src/services/storage';
import {createRecords, type Records} from '../../src/storage/records';

/** Edits the stored records behind the app's back. Reload it afterward. */
export async function editRecords(
  storage: KeyValueStorage,
  edit: (records: Records) => Promise<void>,
) {
  let isSaved = true;
  const records = createRecords(storage, {
    newId: uuid,
    onSavedChange: outcome => (isSaved = outcome),
    onUnusable: reason => console.warn(`A stored record is ${reason}.`),
  });
  await edit(records);
  await records.flush();
  if (!isSaved) {
    throw new Error('The records could not be written.');
  }
}
