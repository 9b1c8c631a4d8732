import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { AppError } from "@/domain/app-error";

/** A release that changes a stored shape increments this and migrates older values in `decodeEntry`. */
const FORMAT_VERSION = 1;

/** One AsyncStorage entry for each record, so that a damaged entry affects no other. */
export interface RecordStorage<Value> {
  /** Entries that cannot be decoded stay in storage and are reported by id. */
  load(): Promise<{ records: Record<string, Value>; unreadableIds: string[] }>;
  /** Rejects with `storage_full`. */
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Never rejects, because the app must start on a damaged database. A failed read yields null. */
async function readEntries(prefix: string): Promise<readonly (readonly [string, string | null])[]> {
  const keys = await listKeys(prefix).catch((): string[] => []);
  const readEntry = async (key: string): Promise<[string, string | null]> => [
    key,
    await AsyncStorage.getItem(key).catch(() => null),
  ];
  // On Android, one unreadable row fails the whole batch.
  return AsyncStorage.multiGet(keys).catch(() => Promise.all(keys.map(readEntry)));
}

function decodeEntry<Value>(text: string | null, shape: v.GenericSchema): Value | null {
  const entrySchema = v.object({
    version: v.literal(FORMAT_VERSION),
    value: v.custom<Value>((value) => v.is(shape, value)),
  });
  const entry = v.safeParse(v.pipe(v.string(), v.parseJson(), entrySchema), text);
  return entry.success ? entry.output.value : null;
}

/** `path` is `device/<section>` or `<accountId>/<section>`. `shape` detects damaged values. */
export function createRecordStorage<Value>(
  path: string,
  shape: v.GenericSchema,
): RecordStorage<Value> {
  const prefix = `peela/${path}/`;
  return {
    async load() {
      const records: Record<string, Value> = {};
      const unreadableIds: string[] = [];
      for (const [key, text] of await readEntries(prefix)) {
        const id = key.slice(prefix.length);
        const value = decodeEntry<Value>(text, shape);
        if (value === null) unreadableIds.push(id);
        else records[id] = value;
      }
      return { records, unreadableIds };
    },
    async write(id, value) {
      try {
        await AsyncStorage.setItem(prefix + id, JSON.stringify({ version: FORMAT_VERSION, value }));
      } catch (error) {
        throw new AppError("storage_full", `writing ${prefix}${id} failed: ${String(error)}`);
      }
    },
    remove: (id) => AsyncStorage.removeItem(prefix + id),
  };
}

export async function clearStorage(path: string): Promise<void> {
  await Promise.all((await listKeys(`peela/${path}/`)).map((key) => AsyncStorage.removeItem(key)));
}
