import { create as createHttpClient } from "axios";
import { execFile } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { promisify } from "node:util";
import { SENT_SMS_COLLECTION } from "@/dev/adapters/sms-service";
import { AUTH_URL, FUNCTIONS_URL, HOST, PORTS, PROJECT_ID } from "@/dev/emulator/addresses";
import { createTokens } from "@/dev/emulator/id-token";
import { STAFF_PHONE } from "@/dev/emulator/local-server";
import { seedSampleData, TEST_LOGINS } from "@/dev/seed/seed";
import { listInterfaceKeys } from "./support/interface-keys";
import { TestServer } from "./support/test-server";
import { storeTicket } from "./support/tickets";

// Only the default project has HTTP functions and triggers, so no other test file may use it.

const TIMEOUT_MS = 180_000;
const MANUAL = readFileSync("docs/staff-functions.md", "utf8");
const http = createHttpClient({ proxy: false, validateStatus: null });

let server, partner, wasProjectEmpty;

beforeAll(async () => {
  server = new TestServer(PROJECT_ID);
  wasProjectEmpty = (await server.listRecords("accounts")).length === 0;
  if (!wasProjectEmpty)
    throw new Error(`${PROJECT_ID} has data; run this test through npm run emulate`);

  // The seed runs elsewhere, so that its own writes fire no triggers.
  const seedServer = new TestServer();
  seedServer.fixedNow = null;
  await seedSampleData(seedServer);
  await seedServer.runJob("retrySms");
  await server.importRecords(await seedServer.exportRecords());
  partner = await server.signIn(TEST_LOGINS["Solo owner"]);
}, TIMEOUT_MS);

afterAll(async () => {
  if (!wasProjectEmpty) return;
  const responses = await Promise.all([
    http.delete(
      `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
    ),
    http.delete(`${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/accounts`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

/** Resolves to the records of `collection` once they satisfy `predicate`. */
function waitForRecords(collection, predicate) {
  return new Promise((resolve, reject) => {
    const unsubscribe = server.ports.firestore.collection(collection).onSnapshot(({ docs }) => {
      const records = docs.map((snapshot) => snapshot.data());
      if (!predicate(records)) return;
      unsubscribe();
      resolve(records);
    }, reject);
  });
}

function listCodeBlocks(language) {
  const blocks = [...MANUAL.matchAll(/^```(\w+)\n(.*?)^```/gms)];
  return blocks.filter((block) => block[1] === language).map((block) => block[2]);
}

async function postInvalidRelease(uid) {
  const headers = uid
    ? { Authorization: `Bearer ${(await createTokens(server.ports.auth, uid)).idToken}` }
    : {};
  return http.post(
    `${FUNCTIONS_URL}/releasePlate`,
    { data: { requestId: "request-1", plate: "XX12" } },
    { headers },
  );
}

describe("docs/staff-functions.md", () => {
  const script = listCodeBlocks("js").join("\n");

  test("has an example of every staff function", () => {
    const names = listInterfaceKeys("types/contracts/staff.ts", "StaffContracts");
    expect(MANUAL).toContain(`${names.length} staff-only functions`);
    for (const name of names) expect(script).toContain(`callFunction("${name}"`);
  });

  test(
    "has examples that run against the sample data",
    async () => {
      const ticketId = await storeTicket(server, partner);
      const run = promisify(execFile)(process.execPath, ["--input-type=module", "--eval", script], {
        timeout: TIMEOUT_MS,
      });
      // The first output is the prompt for the code.
      await Promise.race([run, once(run.child.stdout, "data")]);
      const [sms] = await server.listRecords(SENT_SMS_COLLECTION, { phone: STAFF_PHONE });
      run.child.stdin.end(`${sms.text.match(/\d{6}/)[0]}\n`);
      const { stdout } = await run;

      expect(stdout).toContain("First in the queue: insurance of KA02EF6006");
      expect(stdout).toContain("Booking requested at ₹2100");
      expect(
        await server.listRecords("documents", { validityBasis: "permit_exempt" }),
      ).toMatchObject([{ status: "rejected" }]);
      expect(await server.listRecords("bookings", { customerFirstName: "Example" })).toMatchObject([
        { status: "cancelled" },
      ]);
      expect((await server.getRecord("supportTickets", ticketId)).status).toBe("answered");
      expect((await server.getRecord("marketRanges", "sedan_round_trip_perKmRate")).max).toBe(17);
      expect(await server.getRecord("plates", "KA02AU1111")).toBeNull();
      await waitForRecords("smsOutbox", (entries) => entries.length === 0);
    },
    TIMEOUT_MS,
  );

  test("shows the body of a real error", async () => {
    const { status, data } = await postInvalidRelease((await server.getStaff()).id);
    expect([status, data]).toEqual([400, JSON.parse(listCodeBlocks("json")[0])]);
  });
});

test("a call with no token gets status 401", async () => {
  expect((await postInvalidRelease(null)).status).toBe(401);
});

test("a partner's token gets status 403 from a staff function", async () => {
  expect((await postInvalidRelease(partner.id)).status).toBe(403);
});

describe("a write fires its trigger:", () => {
  test("an outbox entry is sent without the job", async () => {
    const { id, phone } = partner;
    await server.mergeRecord("smsOutbox", "entry", {
      id: "entry",
      recipientId: id,
      partnerId: id,
      template: "suspension",
      params: { owner: "KA 01 AB 1234" },
      attemptCount: 0,
      nextAttemptAt: 0,
      expiresAt: Number.MAX_SAFE_INTEGER,
    });
    await waitForRecords("smsOutbox", (entries) => entries.length === 0);
    const messages = await server.listRecords(SENT_SMS_COLLECTION, { phone });
    expect(messages.filter(({ text }) => text.includes("KA 01 AB 1234"))).toHaveLength(1);
  });

  test("a ticket gets the server's time", async () => {
    const ticketId = await storeTicket(server, partner, { createdAt: 1 });
    await waitForRecords("supportTickets", (tickets) =>
      tickets.every(({ createdAt }) => createdAt !== 1),
    );
    const snapshot = await server.ports.firestore.doc(`supportTickets/${ticketId}`).get();
    expect(snapshot.get("createdAt") / 1000).toBeCloseTo(snapshot.createTime.seconds, -3);
  });

  test("a partner's new name reaches their driver record", async () => {
    const name = "Renamed Owner";
    await server.mergeRecord("partners", partner.id, { name });
    const drivers = await waitForRecords("drivers", (records) =>
      records.some((driver) => driver.name === name),
    );
    expect(drivers.filter((driver) => driver.name === name)).toMatchObject([{ id: partner.id }]);
  });
});
