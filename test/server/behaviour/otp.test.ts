import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { createFunctions } from "@/functions/create-functions";
import { createPhone } from "../../support/identifiers";
import { countConcurrentOutcomes, createList, getOutcome } from "../support/outcomes";
import { START_TIME, takeLoggedFailures, TestServer } from "../support/test-server";

const PHONE = "9000000010";

let server, call;

beforeEach(() => {
  server = new TestServer();
  call = server.createClient(null);
});

async function requestCode(phone = PHONE) {
  await call("requestOtp", { phone });
  return server.sentSms.at(-1).variables[0];
}

function verifyCode(code, phone = PHONE) {
  return call("verifyOtp", { phone, code });
}

function createWrongCode(code, offset = 0) {
  return String((Number(code) + 1 + offset) % 1e6).padStart(6, "0");
}

async function failAttempts(code, attemptCount) {
  const outcomes = [];
  for (let index = 0; index < attemptCount; index++) {
    outcomes.push(await getOutcome(verifyCode(createWrongCode(code))));
  }
  return outcomes;
}

async function signInWithCode(phone) {
  const { token } = await verifyCode(await requestCode(phone), phone);
  return JSON.parse(Buffer.from(token.split(".")[1], "base64url")).uid;
}

test("a 6-digit code is sent in the requested language", async () => {
  await call("requestOtp", { phone: "+91 90000 00010", language: "hi" });
  expect(server.sentSms).toEqual([
    {
      phone: PHONE,
      template: "otp",
      language: "hi",
      variables: [expect.stringMatching(/^\d{6}$/)],
    },
  ]);
});

test("neither the code nor the number is stored before sign-in", async () => {
  const code = await requestCode();
  const stored = JSON.stringify(await server.exportRecords());
  expect(stored).not.toMatch(new RegExp(`\\b(${code}|${PHONE})\\b`));
});

test("the stored hash is useless without the secret", async () => {
  const code = await requestCode();
  server.ports.getOtpSecret = () => "another-secret";
  expect(await getOutcome(verifyCode(code))).toBe("otp_wrong");
});

test("a new number gets an account with no role", async () => {
  const uid = await signInWithCode(PHONE);
  expect(await server.getRecord("accounts", uid)).toMatchObject({ phone: PHONE, role: null });
});

test("a number keeps its uid however it is typed", async () => {
  expect(await signInWithCode("090000-00010")).toBe(await signInWithCode(PHONE));
});

test("the reply is the same for a known and an unknown number", async () => {
  await server.signIn(PHONE);
  expect(await call("requestOtp", { phone: PHONE })).toEqual(
    await call("requestOtp", { phone: "9000000011" }),
  );
});

test("a code works once", async () => {
  const code = await requestCode();
  await verifyCode(code);
  expect(await getOutcome(verifyCode(code))).toBe("otp_expired");
});

test("a code does not work for another number", async () => {
  expect(await getOutcome(verifyCode(await requestCode(), "9000000011"))).toBe("otp_expired");
});

test.each([
  [10 * MINUTE_MS - 1, "ok"],
  [10 * MINUTE_MS, "otp_expired"],
])("a code that is %d ms old gives %s", async (ageMs, expected) => {
  const code = await requestCode();
  server.advanceClock(ageMs);
  expect(await getOutcome(verifyCode(code))).toBe(expected);
});

test("a wrong code reports the remaining attempts", async () => {
  await expect(verifyCode(createWrongCode(await requestCode()))).rejects.toMatchObject({
    code: "otp_wrong",
    params: { remaining: 4 },
  });
});

test("five wrong codes lock both functions for 15 minutes", async () => {
  const code = await requestCode();
  await failAttempts(code, 5);
  server.advanceClock(15 * MINUTE_MS - 1);
  const lockError = { code: "otp_locked", params: { retryAt: START_TIME + 15 * MINUTE_MS } };
  await expect(verifyCode(code)).rejects.toMatchObject(lockError);
  await expect(requestCode()).rejects.toMatchObject(lockError);
});

test("after the lock only a new code works", async () => {
  const code = await requestCode();
  await failAttempts(code, 5);
  server.advanceClock(15 * MINUTE_MS);
  expect(await getOutcome(verifyCode(code))).toBe("otp_expired");
  expect(await getOutcome(verifyCode(await requestCode()))).toBe("ok");
});

test("a resend does not reset the attempt count", async () => {
  await failAttempts(await requestCode(), 4);
  server.advanceClock(MINUTE_MS);
  expect(await failAttempts(await requestCode(), 1)).toEqual(["otp_locked"]);
});

test("of 50 concurrent wrong codes, only 5 are compared", async () => {
  const code = await requestCode();
  const wrongCodes = createList(50, (index) => createWrongCode(code, index));
  expect(await countConcurrentOutcomes(wrongCodes, verifyCode)).toEqual({
    otp_wrong: 4,
    otp_locked: 46,
  });
  expect(await getOutcome(verifyCode(code))).toBe("otp_locked");
});

test("a request repeated within 30 seconds keeps the first code", async () => {
  const code = await requestCode();
  server.advanceClock(29_999);
  await requestCode();
  expect(server.sentSms).toHaveLength(1);
  expect(await getOutcome(verifyCode(code))).toBe("ok");
});

test("a number gets 5 codes an hour", async () => {
  for (let index = 0; index < 5; index++) {
    await requestCode();
    server.advanceClock(MINUTE_MS);
  }
  expect(await getOutcome(requestCode())).toBe("rate_limited");
  server.advanceClock(HOUR_MS);
  expect(await getOutcome(requestCode())).toBe("ok");
});

test("an address gets 200 codes an hour, even from concurrent requests", async () => {
  await requestCode();
  const path = Object.keys(await server.exportRecords()).find((key) => key.includes("PerAddress"));
  await server.importRecords({ [path]: { total: 199 } });
  expect(await countConcurrentOutcomes(createList(5, createPhone), requestCode)).toEqual({
    ok: 1,
    rate_limited: 4,
  });
  call = server.createClient(null, "another-address");
  expect(await getOutcome(requestCode("9000000012"))).toBe("ok");
});

async function countAddressLimits() {
  const paths = Object.keys(await server.exportRecords()).filter((path) =>
    path.includes("PerAddress"),
  );
  return new Set(paths.map((path) => path.split("_")[0])).size;
}

test("the address is the last forwarded one, not one that the caller supplies", async () => {
  const { requestOtp } = createFunctions(server.ports);
  for (const forwardedFor of ["first, peer", "second,peer", "other-peer"]) {
    const rawRequest = new Headers({ "X-Forwarded-For": forwardedFor });
    await requestOtp.run({ data: { phone: createPhone() }, rawRequest });
  }
  expect(await countAddressLimits()).toBe(2);
});

test.each([
  [["2001:db8:1:2:a:b:c:d", "2001:db8:1:2::1"], 1],
  [["2001:db8::a:b:c:d", "2001:db8::1"], 1],
  [["2001:db8:1:2::1", "2001:db8:1:3::1"], 2],
  [["::ffff:192.0.2.1", "::ffff:192.0.2.2"], 2],
])(
  "the addresses %j use %d limits, one for each /64 or IPv4 address",
  async (addresses, expected) => {
    for (const address of addresses) {
      await server.createClient(null, address)("requestOtp", { phone: createPhone() });
    }
    expect(await countAddressLimits()).toBe(expected);
  },
);

test("a gateway failure is reported, and the next request sends at once", async () => {
  server.ports.sms.send.mockRejectedValueOnce(new Error("status 503"));
  expect(await getOutcome(requestCode())).toBe("sms_unavailable");
  expect(takeLoggedFailures()).toHaveLength(1);
  expect(await getOutcome(verifyCode(await requestCode()))).toBe("ok");
});
