import { createSmsGateway } from "@/release/functions/sms-gateway";
import { DLT_ID, startMockGateway } from "../support/sms-gateway";

const PHONE = "9000000010";
const OTP_MESSAGE = { template: "otp", language: "en", variables: ["123456"] };
const OTP_TEXT = "123456 is your Peela Partner code. It works for 10 minutes. Do not share it.";

let gateway;

beforeEach(async () => {
  gateway = await startMockGateway();
});

afterEach(() => gateway.stop());

function sendMessage({ message = OTP_MESSAGE, timeoutMs, ...overrides } = {}) {
  return createSmsGateway(() => ({ ...gateway.settings, ...overrides }), timeoutMs).send(
    PHONE,
    message,
  );
}

function readForm() {
  return Object.fromEntries(new URLSearchParams(gateway.requests[0].body));
}

test("posts a form with the key, the recipient, the text and the DLT ids", async () => {
  await sendMessage();
  expect(gateway.requests).toMatchObject([
    { method: "POST", headers: { authorization: "Basic sample-key" } },
  ]);
  expect(readForm()).toEqual({
    From: "PEELAP",
    To: `+91${PHONE}`,
    Body: OTP_TEXT,
    DltEntityId: DLT_ID,
    DltTemplateId: DLT_ID,
  });
});

test.each([
  ["en", "0", OTP_TEXT],
  ["hi", "1", expect.stringMatching(/^123456 आपका/)],
])("posts nested JSON in %s with the Unicode flag %s", async (language, unicode, text) => {
  const body = { route: 4, unicode: "{isUnicode}", sms: [{ message: "{text}", to: ["{phone}"] }] };
  await sendMessage({ encoding: "json", body, message: { ...OTP_MESSAGE, language } });
  expect(JSON.parse(gateway.requests[0].body)).toEqual({
    route: 4,
    unicode,
    sms: [{ message: text, to: [PHONE] }],
  });
});

test("uses the English wording where no Hindi one is registered", async () => {
  delete gateway.settings.templates.otp.hi;
  await sendMessage({ message: { ...OTP_MESSAGE, language: "hi" } });
  expect(readForm().Body).toBe(OTP_TEXT);
});

test("sends a variable's special characters unchanged", async () => {
  const name = 'A&B="{phone}" $& {#var#}';
  await sendMessage({ message: { template: "suspension", language: "en", variables: [name] } });
  expect(readForm().Body).toContain(`for ${name} are`);
});

test.each([302, 401, 503])("rejects status %d after one request", async (status) => {
  gateway.respond = (response) => response.writeHead(status, { Location: "/other" }).end();
  await expect(sendMessage()).rejects.toThrow(String(status));
  expect(gateway.requests).toHaveLength(1);
});

test("accepts status 200 only with successText", async () => {
  await expect(sendMessage({ successText: "queued" })).resolves.toBeUndefined();
  await expect(sendMessage({ successText: "delivered" })).rejects.toThrow("successText");
});

test.each([
  ["sends no response", () => {}],
  ["never finishes its response", (response) => response.write("{")],
])("times out when the gateway %s", async (_, respond) => {
  gateway.respond = respond;
  await expect(sendMessage({ timeoutMs: 200 })).rejects.toThrow("did not respond within 200 ms");
});
