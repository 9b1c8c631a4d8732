import { getFirestore } from "firebase-admin/firestore";
import firebaseConfig from "@/firebase.json";
import { CALLABLES } from "@/functions/callables";
import { takeLoggedFailures, TestServer } from "../support/test-server";

let functions, endpoints;

beforeAll(() => {
  // The test server points the Admin SDK at the emulators, and the entry then joins its project.
  const { projectId } = new TestServer();
  Object.assign(process.env, { FIREBASE_CONFIG: JSON.stringify({ projectId }), SMS_GATEWAY: "" });
  functions = jest.requireActual("@/release/functions/index");
  endpoints = Object.entries(functions).map(([name, { __endpoint }]) => ({ name, ...__endpoint }));
});

afterAll(() => getFirestore().terminate());

test("every function is deployed in Mumbai with both secrets", () => {
  expect(endpoints).toMatchObject(
    endpoints.map(() => ({
      platform: "gcfv2",
      region: ["asia-south1"],
      secretEnvironmentVariables: [{ key: "OTP_SECRET" }, { key: "SMS_GATEWAY" }],
    })),
  );
  expect(firebaseConfig).toMatchObject({
    firestore: { location: "asia-south1" },
    functions: { runtime: "nodejs22" },
  });
});

test("the callables are the only HTTP endpoints", () => {
  const httpEndpoints = endpoints.filter(
    (endpoint) => endpoint.callableTrigger || endpoint.httpsTrigger,
  );
  expect(httpEndpoints.map(({ name }) => name)).toEqual(Object.keys(CALLABLES));
});

test("each job runs in India's time and times out before its next run", () => {
  const jobs = endpoints
    .filter(({ scheduleTrigger }) => scheduleTrigger)
    .map(({ name, scheduleTrigger, timeoutSeconds }) => [
      name,
      scheduleTrigger.schedule,
      scheduleTrigger.timeZone,
      timeoutSeconds,
    ]);
  expect(jobs).toEqual([
    ["expireRequests", "* * * * *", "Asia/Kolkata", 55],
    ["expireDocuments", "*/10 * * * *", "Asia/Kolkata", 540],
    ["sendDigests", "*/10 * * * *", "Asia/Kolkata", 540],
    ["retrySms", "* * * * *", "Asia/Kolkata", 55],
    ["eraseUnusedFiles", "*/10 * * * *", "Asia/Kolkata", 540],
    ["eraseDeletedAccounts", "*/10 * * * *", "Asia/Kolkata", 540],
  ]);
});

test("a trigger is retried unless a job repeats its work", () => {
  const triggers = endpoints
    .filter(({ eventTrigger }) => eventTrigger)
    .map(({ name, eventTrigger }) => [
      name,
      eventTrigger.eventFilterPathPatterns.document,
      eventTrigger.retry,
    ]);
  expect(triggers).toEqual([
    ["onSmsQueued", "smsOutbox/{id}", false],
    ["onTicketCreated", "supportTickets/{id}", true],
    ["onPartnerUpdated", "partners/{id}", true],
  ]);
});

test.each([
  ["short", "internal", "OTP_SECRET must have at least 32 characters"],
  ["s".repeat(32), "sms_unavailable", "SMS_GATEWAY is not set"],
])(
  "with the OTP secret %s and no gateway, sign-in fails with %s and logs: %s",
  async (secret, code, expectedLog) => {
    process.env.OTP_SECRET = secret;
    const request = { data: { phone: "9000000010" }, rawRequest: { get: () => undefined } };
    await expect(functions.requestOtp.run(request)).rejects.toMatchObject({
      details: { code },
    });
    expect(takeLoggedFailures()).toEqual([expect.stringContaining(expectedLog)]);
  },
);
