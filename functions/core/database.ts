import {
  type DocumentSnapshot,
  FieldPath,
  type Firestore,
  type PartialWithFieldValue,
  type Query,
  type Transaction as FirestoreTransaction,
} from "firebase-admin/firestore";
import type { QuerySpec } from "@/types/queries";
import type { Collection, Collections } from "./collections";
import { logFailure } from "./log";

export interface Reader {
  get<Name extends Collection>(collection: Name, key: string): Promise<Collections[Name] | null>;
  /** Reads records in one round trip. The result has the order of `keys`. */
  getAll<Name extends Collection>(
    collection: Name,
    keys: string[],
  ): Promise<(Collections[Name] | null)[]>;
  query<Name extends Collection>(spec: QuerySpec<Name>): Promise<Collections[Name][]>;
}

/** Writes are buffered until the callback returns. A read may follow a write, but does not see it. */
export interface Transaction extends Reader {
  /** Reads the latest committed records without locking them. */
  unlocked: Reader;
  set<Name extends Collection>(collection: Name, key: string, record: Collections[Name]): void;
  merge<Name extends Collection>(
    collection: Name,
    key: string,
    fields: PartialWithFieldValue<Collections[Name]>,
  ): void;
  delete(collection: Collection, key: string): void;
  /** Runs `task` after the commit. A failure is only logged, so a job must be able to redo it. */
  runAfterCommit(task: () => Promise<unknown>): void;
}

/** The values of a record's `orderBy` fields, followed by its key. */
export type Cursor = unknown[];

export interface Database extends Reader {
  queryPage<Name extends Collection>(
    spec: QuerySpec<Name>,
    cursor: Cursor | null,
  ): Promise<{ items: Collections[Name][]; nextCursor: Cursor | null }>;
  merge<Name extends Collection>(
    collection: Name,
    key: string,
    fields: PartialWithFieldValue<Collections[Name]>,
  ): Promise<unknown>;
  delete(collection: Collection, key: string): Promise<unknown>;
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

function readRecord<Name extends Collection>(snapshot: DocumentSnapshot): Collections[Name] {
  return snapshot.data() as Collections[Name];
}

function buildQuery(firestore: Firestore, spec: QuerySpec): Query {
  let query: Query = firestore.collection(spec.collection);
  for (const filter of spec.filters) query = query.where(...filter);
  for (const order of spec.orderBy) query = query.orderBy(...order);
  // This is Firestore's implicit last ordering. A cursor can include the key only if it is explicit.
  return query.orderBy(FieldPath.documentId(), spec.orderBy.at(-1)?.[1]).limit(spec.limit);
}

function createReader(firestore: Firestore, transaction?: FirestoreTransaction): Reader {
  const getAll: Reader["getAll"] = async (collection, keys) => {
    if (keys.length === 0) return [];
    const references = keys.map((key) => firestore.collection(collection).doc(key));
    const snapshots = await (transaction
      ? transaction.getAll(...references)
      : firestore.getAll(...references));
    return snapshots.map((snapshot) => (snapshot.exists ? readRecord(snapshot) : null));
  };
  return {
    getAll,
    get: async (collection, key) => (await getAll(collection, [key]))[0] ?? null,
    async query(spec) {
      const query = buildQuery(firestore, spec);
      const { docs } = await (transaction ? transaction.get(query) : query.get());
      return docs.map((snapshot) => readRecord(snapshot));
    },
  };
}

async function runTransaction<Result>(
  firestore: Firestore,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const committed = await firestore.runTransaction(async (transaction) => {
    const writes: (() => void)[] = [];
    const tasks: (() => Promise<unknown>)[] = [];
    const result = await callback({
      ...createReader(firestore, transaction),
      unlocked: createReader(firestore),
      set: (collection, key, record: object) =>
        writes.push(() => transaction.set(firestore.collection(collection).doc(key), record)),
      merge: (collection, key, fields) =>
        writes.push(() =>
          transaction.set(firestore.collection(collection).doc(key), fields as object, {
            merge: true,
          }),
        ),
      delete: (collection, key) =>
        writes.push(() => transaction.delete(firestore.collection(collection).doc(key))),
      runAfterCommit: (task) => tasks.push(task),
    });
    for (const write of writes) write();
    return { result, tasks };
  });
  for (const task of committed.tasks) {
    await task().catch((error: unknown) => logFailure("task after commit failed", error));
  }
  return committed.result;
}

export function createDatabase(firestore: Firestore): Database {
  return {
    ...createReader(firestore),
    async queryPage(spec, cursor) {
      const query = buildQuery(firestore, spec);
      const { docs } = await (cursor ? query.startAfter(...cursor) : query).get();
      const last = docs[spec.limit - 1];
      return {
        items: docs.map((snapshot) => readRecord(snapshot)),
        nextCursor: last ? [...spec.orderBy.map(([field]) => last.get(field)), last.id] : null,
      };
    },
    merge: (collection, key, fields) =>
      firestore
        .collection(collection)
        .doc(key)
        .set(fields as object, { merge: true }),
    delete: (collection, key) => firestore.collection(collection).doc(key).delete(),
    runTransaction: (callback) => runTransaction(firestore, callback),
  };
}
