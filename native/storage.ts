import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../src/services/storage';

// A named database, because the default export's `setMany` is not atomic.
export const storage: KeyValueStorage = createAsyncStorage('upslope');
