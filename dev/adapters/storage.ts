import {storage as realStorage} from '../../native/storage';
import type {KeyValueStorage} from '../../src/services/storage';
import {conditions} from '../conditions';

function unless<Result>(
  fault: 'failing-reads' | 'failing-writes',
  call: () => Promise<Result>,
) {
  return conditions.getState().storage === fault
    ? Promise.reject(new Error('The storage is set to fail.'))
    : call();
}

/** The browser's IndexedDB, which fails on request. */
export const storage: KeyValueStorage = {
  getAllKeys: () => unless('failing-reads', () => realStorage.getAllKeys()),
  getMany: keys => unless('failing-reads', () => realStorage.getMany(keys)),
  setMany: entries =>
    unless('failing-writes', () => realStorage.setMany(entries)),
  removeMany: keys =>
    unless('failing-writes', () => realStorage.removeMany(keys)),
};
