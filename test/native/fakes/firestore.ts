// The listener API of `firebase/firestore` over records in memory.

const OPERATORS = {
  "==": (actual, expected) => actual === expected,
  ">": (actual, expected) => actual !== null && actual > expected,
  ">=": (actual, expected) => actual !== null && actual >= expected,
  "<=": (actual, expected) => actual !== null && actual <= expected,
  in: (actual, expected) => expected.includes(actual),
  "array-contains-any": (actual, expected) => actual.some((value) => expected.includes(value)),
};

export const firestore = {};

export function resetFirestore() {
  Object.assign(firestore, {
    collections: {},
    listeners: new Set(),
    isReachable: true,
    /** Callbacks that a stalled connection holds back, or null if it is not stalled. */
    stalledCallbacks: null,
    readCount: 0,
  });
}

function listMatches({ name, filters, order: [field, direction] = ["id", "asc"], cursor, count }) {
  const sign = direction === "asc" ? 1 : -1;
  const compareValues = (left, right) => Number(left > right) - Number(left < right);
  const compareRecords = (left, right) =>
    sign * (compareValues(left[field], right[field]) || compareValues(left.id, right.id));
  return (firestore.collections[name] ?? [])
    .filter((record) =>
      filters.every(([key, operator, value]) => OPERATORS[operator](record[key], value)),
    )
    .filter((record) => !cursor || compareRecords(record, cursor.data()) > 0)
    .sort(compareRecords)
    .slice(0, count);
}

/** An unreachable server yields an empty snapshot from the cache, as after a restart. */
function notifyListener(listener) {
  if (firestore.stalledCallbacks) {
    firestore.stalledCallbacks.push(() => notifyListener(listener));
    return;
  }
  const fromCache = !firestore.isReachable;
  const records = fromCache ? [] : listMatches(listener.target);
  const signature = JSON.stringify([fromCache, records]);
  if (!firestore.listeners.has(listener) || signature === listener.signature) return;
  listener.signature = signature;
  firestore.readCount += records.length;
  listener.onNext({
    metadata: { fromCache },
    docs: records.map((record) => ({ id: record.id, data: () => record })),
    exists: () => records.length > 0,
    data: () => records[0],
  });
}

export function setRecords(name, records) {
  firestore.collections[name] = records;
  [...firestore.listeners].forEach(notifyListener);
}

export function setReachable(isReachable) {
  firestore.isReachable = isReachable;
  [...firestore.listeners].forEach(notifyListener);
}

/** Delivers nothing, without reporting an error, until the returned function is called. */
export function stallConnection() {
  const callbacks = [];
  firestore.stalledCallbacks = callbacks;
  return () => {
    firestore.stalledCallbacks = null;
    for (const callback of callbacks) callback();
  };
}

/** A listener receives nothing after its error. */
export function failListeners() {
  const listeners = [...firestore.listeners];
  firestore.listeners.clear();
  for (const { onError } of listeners) onError({ code: "permission-denied" });
}

export function onSnapshot(target, _options, onNext, onError) {
  const listener = { target, onNext, onError };
  firestore.listeners.add(listener);
  void Promise.resolve(listener).then(notifyListener);
  return () => firestore.listeners.delete(listener);
}

export function doc(_firestore, ...segments) {
  const [name, id] = segments.join("/").split("/");
  return { name, filters: [["id", "==", id]] };
}

export function query(name, ...constraints) {
  const filters = constraints.map(({ filter }) => filter).filter(Boolean);
  return Object.assign({ name, filters }, ...constraints);
}

export const runTransaction = jest.fn();
export const getDocsFromServer = jest.fn(async (target) => {
  if (firestore.stalledCallbacks)
    await new Promise((resolve) => firestore.stalledCallbacks.push(resolve));
  return { empty: listMatches(target).length === 0 };
});
export const initializeFirestore = () => firestore;
export const collection = (_firestore, name) => name;
export const where = (...filter) => ({ filter });
export const orderBy = (...order) => ({ order });
export const startAfter = (cursor) => ({ cursor });
export const limit = (count) => ({ count });
export const snapshotEqual = (left, right) => left.data() === right.data();
export const disableNetwork = async () => {};
export const enableNetwork = jest.fn();
