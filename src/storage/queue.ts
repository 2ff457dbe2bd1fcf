import {MAX_KEYS_PER_CALL} from '../config/storage';
import type {KeyValueStorage} from '../services/storage';
import {inRunsOf} from '../utils/lists';

/** One call to the storage. Setting and removing never share a transaction. */
type Batch =
  | {kind: 'set'; entries: Map<string, string>}
  | {kind: 'remove'; keys: string[]};

const inChunks = <Item>(items: Item[]) => inRunsOf(MAX_KEYS_PER_CALL, items);

function replay(batches: Batch[], onto: Map<string, string | null>) {
  for (const batch of batches) {
    if (batch.kind === 'set') {
      batch.entries.forEach((text, key) => onto.set(key, text));
    } else {
      batch.keys.forEach(key => onto.delete(key));
    }
  }
  return onto;
}

/**
 * Sends changes to the storage one call at a time, in order. A change that
 * fails stays at the head of the queue, and reads see it as if it were saved.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onSavedChange: (isSaved: boolean) => void,
) {
  const batches: Batch[] = [];
  let isSaved = true;
  let inFlight: Batch | undefined;
  let draining: Promise<void> | undefined;

  async function drain() {
    // The rest of the caller's changes join the same transaction.
    await Promise.resolve();
    try {
      for (inFlight = batches[0]; inFlight; inFlight = batches[0]) {
        await (inFlight.kind === 'set'
          ? storage.setMany(Object.fromEntries(inFlight.entries))
          : storage.removeMany(inFlight.keys));
        batches.shift();
      }
    } catch {
      inFlight = undefined;
    }
    draining = undefined;
    if (isSaved !== (batches.length === 0)) {
      isSaved = !isSaved;
      onSavedChange(isSaved);
    }
  }

  /** Resolves once all is saved, or a write has failed. */
  async function flush(): Promise<void> {
    if (batches.length > 0) {
      draining ??= drain();
      await draining;
    }
  }

  function enqueue(entries: [string, string][]) {
    const last = batches.at(-1);
    const canJoin =
      last?.kind === 'set' &&
      last !== inFlight &&
      last.entries.size + entries.length <= MAX_KEYS_PER_CALL;
    if (canJoin) {
      entries.forEach(([key, text]) => last.entries.set(key, text));
    } else {
      batches.push({kind: 'set', entries: new Map(entries)});
    }
  }

  return {
    flush,

    write(entries: [string, string][]) {
      inChunks(entries).forEach(enqueue);
      flush();
    },

    remove(allKeys: string[]) {
      inChunks(allKeys).forEach(keys => batches.push({kind: 'remove', keys}));
      flush();
    },

    async read(keys: string[]): Promise<Map<string, string | null>> {
      const unsaved = [...batches];
      const pages = await Promise.all(
        inChunks(keys).map(chunk => storage.getMany(chunk)),
      );
      const saved = new Map(pages.flatMap(page => Object.entries(page)));
      return replay([...unsaved, ...batches], saved);
    },

    async allKeys(): Promise<string[]> {
      const unsaved = [...batches];
      const keys = await storage.getAllKeys();
      const saved = new Map(keys.map(key => [key, null]));
      return [...replay([...unsaved, ...batches], saved).keys()];
    },
  };
}
