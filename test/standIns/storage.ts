import type {KeyValueStorage} from '../../src/services/storage';

type Method = keyof KeyValueStorage;

export interface StorageCall {
  method: Method;
  keys: string[];
  /** Of the values read or written. */
  bytes: number;
}

export interface MemoryStorage extends KeyValueStorage {
  /** Outlives the app: hand it to another storage to relaunch. */
  disk: Map<string, string>;
  calls: StorageCall[];
  failing: {reads: boolean; writes: boolean};
  /** After so many more calls, the app is dead: no call acts or returns. */
  killAfter(calls: number): void;
}

export function createMemoryStorage(
  disk = new Map<string, string>(),
): MemoryStorage {
  const calls: StorageCall[] = [];
  const failing = {reads: false, writes: false};
  let callsToLive = Infinity;

  async function call<Result>(
    method: Method,
    keys: string[],
    act: () => Result,
  ) {
    callsToLive -= 1;
    if (callsToLive < 0) {
      return new Promise<Result>(() => {});
    }
    if (method.startsWith('get') ? failing.reads : failing.writes) {
      throw new Error(`The storage failed in ${method}.`);
    }
    const result = act();
    const bytes = keys.reduce(
      (sum, key) => sum + (disk.get(key)?.length ?? 0),
      0,
    );
    calls.push({method, keys, bytes});
    return result;
  }

  return {
    disk,
    calls,
    failing,
    killAfter(count) {
      callsToLive = count;
    },
    getAllKeys: () => call('getAllKeys', [], () => [...disk.keys()]),
    getMany: keys =>
      call('getMany', keys, () =>
        Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
      ),
    setMany: entries =>
      call('setMany', Object.keys(entries), () =>
        Object.entries(entries).forEach(([key, text]) => disk.set(key, text)),
      ),
    removeMany: keys =>
      call('removeMany', keys, () => keys.forEach(key => disk.delete(key))),
  };
}
