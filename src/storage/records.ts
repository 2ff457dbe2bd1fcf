import {z} from 'zod/v3';
import type {KeyValueStorage} from '../services/storage';
import {asideKey, climberIdIn, olderFormatKey} from './keys';
import {createWriteQueue} from './queue';

const FORMAT = 1;

const ENVELOPE = z.object({format: z.number().int().min(1), data: z.unknown()});

/** A key and its new value. An undefined value clears the record. */
export type Change = [key: string, value: unknown];

/** Gives a record that was read, or nothing if it is missing or damaged. */
export type Take = <Value>(
  key: string,
  schema: z.ZodType<Value>,
) => Value | undefined;

export interface RecordOptions {
  newId(): string;
  onSavedChange(isSaved: boolean): void;
  onUnusable(reason: 'damaged' | 'newer'): void;
}

export type Records = ReturnType<typeof createRecords>;

function seal(value: unknown): string {
  return JSON.stringify({format: FORMAT, data: value ?? null});
}

function unseal(text: string) {
  try {
    return {text, ...ENVELOPE.parse(JSON.parse(text))};
  } catch {
    // No schema takes an undefined value, so this counts as damage.
    return {text, format: FORMAT, data: undefined};
  }
}

/** Versioned, validated records on top of the write queue. */
export function createRecords(
  storage: KeyValueStorage,
  options: RecordOptions,
) {
  const queue = createWriteQueue(storage, options.onSavedChange);
  const heldByNewer = new Set<string>();

  function placeOf(key: string): string {
    return heldByNewer.has(key) ? olderFormatKey(key, FORMAT) : key;
  }

  async function readSealed(keys: string[]) {
    const texts = await queue.read(keys);
    return keys.flatMap(key => {
      const text = texts.get(key);
      return typeof text === 'string' ? [[key, unseal(text)] as const] : [];
    });
  }

  function setAside(key: string, text: string) {
    queue.write([
      [asideKey(key, options.newId()), text],
      [key, seal(undefined)],
    ]);
    options.onUnusable('damaged');
  }

  /** Rejects if the storage does, which is never taken for missing records. */
  async function read(keys: string[]): Promise<Take> {
    const own = await readSealed(keys);
    const newer = own.filter(([, {format}]) => format > FORMAT);
    for (const [key] of newer) {
      heldByNewer.add(key);
      options.onUnusable('newer');
    }
    const beside = await readSealed(newer.map(([key]) => placeOf(key)));
    const found = new Map([...own, ...beside]);

    return <Value>(key: string, schema: z.ZodType<Value>) => {
      const record = found.get(placeOf(key));
      if (!record || record.data === null) {
        return undefined;
      }
      if (schema.safeParse(record.data).success) {
        // As stored, since zod's copy would drop fields that it was not told of.
        return record.data as Value;
      }
      setAside(placeOf(key), record.text);
      return undefined;
    };
  }

  return {
    read,
    allKeys: queue.allKeys,
    flush: queue.flush,
    newId: options.newId,

    write(changes: Change[]) {
      queue.write(changes.map(([key, value]) => [placeOf(key), seal(value)]));
    },

    remove(keys: string[]) {
      queue.remove(keys.map(placeOf));
    },

    /** Set-aside and newer records go too. */
    async removeAllOf(climberId: string) {
      const keys = await queue.allKeys();
      queue.remove(keys.filter(key => climberIdIn(key) === climberId));
    },
  };
}
