import {
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { createQuery } from "@/domain/query";
import { buildQuery } from "@/services/live/listeners";
import * as appQueries from "@/services/live/queries";
import { listInterfaceKeys } from "../support/interface-keys";
import { buildSampleQueries, createAppQuerySamples } from "../support/query-samples";
import { CALLER_NAMES, setUpAccessScenario } from "./access-scenario";
import { isAllowed, openClients, RULES } from "./rules-client";

const NO_ACCESS = { get: [], list: [], listAll: [], create: [], update: [], delete: [] };
const OWNER_READ = { get: ["owner"], list: ["owner"] };
const PARTNERS = ["owner", "otherPartner"];

/** Who may do what with the owner's record. `list` filters by its owner, and `listAll` by nothing. */
const ALLOWED_CALLERS = {
  accounts: { get: ["owner"] },
  partners: { get: ["owner"], update: ["owner"] },
  drivers: OWNER_READ,
  documents: OWNER_READ,
  vehicles: OWNER_READ,
  vehicleCounts: { get: ["owner"] },
  serviceOffers: { ...OWNER_READ, update: ["owner"] },
  marketRanges: { get: PARTNERS, list: PARTNERS, listAll: PARTNERS },
  bookings: { get: ["owner", "assignedDriver"], list: ["owner", "assignedDriver"] },
  notifications: { ...OWNER_READ, update: ["owner"] },
  supportTickets: { ...OWNER_READ, create: ["owner"] },
  phoneNumbers: {},
  otpChallenges: {},
  rateLimits: {},
  requestReceipts: {},
  files: {},
  fileChunks: {},
  plates: {},
  digests: {},
  smsOutbox: {},
  accountDeletions: {},
};

const VALID_UPDATES = {
  partners: { city: "Mysuru" },
  serviceOffers: { enabled: false },
  notifications: { read: true },
};

let server, callers, bookingId, environment, clients, records;

beforeAll(async () => {
  ({ server, callers, bookingId } = await setUpAccessScenario());
  await callers.signedOut.call("requestOtp", { phone: callers.owner.phone });
  await server.mergeRecord("accountDeletions", callers.owner.id, { id: callers.owner.id });
  records = await server.exportRecords();
  ({ environment, clients } = await openClients(server, callers));
});

afterAll(() => environment.cleanup());

function findOwnerPath(collection) {
  const { id } = callers.owner;
  if (collection === "bookings") return `bookings/${bookingId}`;
  if (records[`${collection}/${id}`]) return `${collection}/${id}`;
  return Object.keys(records).find((path) => {
    const { partnerId = id, recipientId = id } = records[path];
    return path.startsWith(`${collection}/`) && partnerId === id && recipientId === id;
  });
}

function runQuery(client, spec) {
  return getDocsFromServer(buildQuery(client, spec));
}

function createOperations(collection) {
  const path = findOwnerPath(collection);
  // The client SDK cannot write the Admin SDK's timestamps and buffers.
  const { deleteAt, bytes, ...record } = records[path];
  const { partnerId, driverId, recipientId } = record;
  const equals = { partnerId, driverId, recipientId };
  return {
    get: (client) => getDocFromServer(doc(client, path)),
    list: (client) => runQuery(client, createQuery(collection, { equals, limit: 20 })),
    listAll: (client) => runQuery(client, createQuery(collection, { limit: 20 })),
    create(client) {
      const id = randomUUID();
      return setDoc(doc(client, collection, id), { ...record, id });
    },
    update: (client) => updateDoc(doc(client, path), VALID_UPDATES[collection] ?? record),
    delete: (client) => deleteDoc(doc(client, path)),
  };
}

async function listAllowedCallers(runOperation) {
  const results = await Promise.all(
    CALLER_NAMES.map((name) => isAllowed(runOperation(clients[name]))),
  );
  return CALLER_NAMES.filter((_, index) => results[index]);
}

test("every collection in the types, the rules or the database has a row", () => {
  const names = new Set([
    ...listInterfaceKeys("types/collections.ts", "ClientCollections"),
    ...listInterfaceKeys("functions/core/collections.ts", "Collections"),
    ...[...RULES.matchAll(/match \/(?!databases)([^/ ]+)/g)].map(([, name]) => name),
    ...Object.keys(records).map((path) => path.split("/")[0]),
  ]);
  expect(Object.keys(ALLOWED_CALLERS).sort()).toEqual([...names].sort());
});

test.each(Object.entries(ALLOWED_CALLERS))(
  "%s admits only the listed callers",
  async (collection, expected) => {
    const allowedCallers = {};
    for (const [name, runOperation] of Object.entries(createOperations(collection))) {
      allowedCallers[name] = await listAllowedCallers(runOperation);
    }
    expect(allowedCallers).toEqual({ ...NO_ACCESS, ...expected });
  },
);

test("every query of the app is allowed for its owner", async () => {
  const samples = createAppQuerySamples(callers.owner.id, callers.assignedDriver.id);
  for (const spec of buildSampleQueries(appQueries, samples)) {
    expect([spec, await isAllowed(runQuery(clients.owner, spec))]).toEqual([spec, true]);
  }
});

test.each([
  ["assignedDriver", true],
  ["removedDriver", false],
])("a driver's own queries are allowed for %s: %s", async (name, expected) => {
  const scope = { partnerId: callers.owner.id, driverId: callers[name].id };
  const specs = [
    appQueries.selectBookings(scope, "upcoming"),
    appQueries.selectById("bookings", scope, bookingId),
    appQueries.selectNotifications(scope.partnerId, scope.driverId),
  ];
  for (const spec of specs) expect(await isAllowed(runQuery(clients[name], spec))).toBe(expected);
});

test("a deleted account's token cannot query its own records", async () => {
  const spec = appQueries.selectVehicles(callers.deletedAccount.id);
  expect(await isAllowed(runQuery(clients.deletedAccount, spec))).toBe(false);
});

test("a role claimed in a token grants nothing", async () => {
  const claims = { role: "partner", partnerId: callers.owner.id };
  const client = environment.authenticatedContext(callers.noRole.id, claims).firestore();
  expect(await isAllowed(runQuery(client, appQueries.selectVehicles(callers.owner.id)))).toBe(
    false,
  );
});

describe("production's limits, which the emulator does not enforce", () => {
  test("the rules read records only through getRecord", () => {
    expect(RULES.match(/\b(get|exists|getAfter|existsAfter)\(/g)).toEqual(["get("]);
  });

  test("no request can read more than 10 records", () => {
    const distinctReads = new Set(RULES.match(/getRecord\('[^)]+\)/g));
    expect(distinctReads.size).toBeGreaterThan(0);
    expect(distinctReads.size).toBeLessThanOrEqual(10);
  });

  test("the source is below 256 KB", () => {
    expect(Buffer.byteLength(RULES)).toBeLessThan(256_000);
  });
});
