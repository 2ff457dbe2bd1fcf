import {storage as realStorage} from '../../native/storage';
import type {KeyValueStorage} from '../../src/services/storage';
import {conditions} from '../conditions';

function unless<Result>(fault: 'failsReads' | 'failsWrites', call: () => Promise<Result>) {
  return conditions.getState()[fault] ? Promise.reject(new Error('The storage is set to fail.')) : call();
}

/** The browser's IndexedDB, which fails on request. */
export const storage: KeyValueStorage = {
  getAllKeys: () => unless('failsReads', () => realStorage.getAllKeys()),
  getMany: keys => unless('failsReads', () => realStorage.getMany(keys)),
  setMany: entries => unless('failsWrites', () => realStorage.setMany(entries)),
  removeMany: keys => unless('failsWrites', () => realStorage.removeMany(keys)),
};
