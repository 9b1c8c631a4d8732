import * as logger from "firebase-functions/logger";
import { prepareDocument } from "@/dev/seed/listings";
import { createFunctions } from "@/functions/create-functions";
import { createSmsGateway } from "@/release/functions/sms-gateway";
import { decideDocument, REJECTION, setUpPartner } from "../support/scenarios";
import { startMockGateway } from "../support/sms-gateway";
import { logFailureSpy } from "../support/test-server";

jest.mock("firebase-functions/logger");

let server, partner, gateway, functions, document;

beforeAll(() => logFailureSpy.mockRestore());

beforeEach(async () => {
  logger.error.mockClear();
  ({ server, partner } = await setUpPartner());
  document = await prepareDocument(server, partner, "pan");
  gateway = await startMockGateway();
  gateway.respond = (response, requestBody) => response.writeHead(500).end(requestBody);
  server.ports.sms = createSmsGateway(() => gateway.settings);
  functions = createFunctions(server.ports);
});

afterEach(() => gateway.stop());

/** Resolves to the error that the caller receives. */
function getCallError(name, data) {
  const request = { data, auth: { uid: partner.id }, rawRequest: { get: () => undefined } };
  return functions[name].run(request).catch((error) => error.toJSON());
}

function expectOneLogWithout(values) {
  expect(logger.error).toHaveBeenCalledTimes(1);
  for (const value of values) expect(JSON.stringify(logger.error.mock.calls)).not.toContain(value);
}

test("a failed OTP send logs no code, number or gateway key", async () => {
  await getCallError("requestOtp", { phone: partner.phone });
  const [code] = new URLSearchParams(gateway.requests[0].body).get("Body").match(/\d{6}/);
  expectOneLogWithout([code, partner.phone, "sample-key"]);
});

test("a failed outbox send logs no number", async () => {
  await partner.call("submitDocument", { ownerId: partner.id, document });
  await decideDocument(server, document.id, REJECTION);
  await server.runJob("retrySms");
  expectOneLogWithout([partner.phone, document.number]);
});

test("an unexpected error is logged without the input, and is not shown to the caller", async () => {
  const cause = Object.assign(new Error("unavailable"), { request: document });
  jest.spyOn(server.ports.database, "runTransaction").mockRejectedValueOnce(cause);
  expect(await getCallError("submitDocument", { ownerId: partner.id, document })).toEqual({
    status: "INTERNAL",
    message: "internal error",
    details: { code: "internal", params: {} },
  });
  expectOneLogWithout([document.number]);
});

test("invalid input is neither logged nor quoted in the reply", async () => {
  const number = "ZZZPQ48211";
  const error = await getCallError("submitDocument", {
    ownerId: partner.id,
    document: { ...document, number },
  });
  expect(error.details).toEqual({ code: "invalid_input", params: { field: "document.number" } });
  expect(error.message).not.toContain(number);
  expect(logger.error).not.toHaveBeenCalled();
});
