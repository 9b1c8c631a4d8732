import { DAY_MS, HOUR_MS } from "@/constants/time";
import { failWithStatus, server } from "../fakes/functions-server";
import { setConnected } from "../fakes/network";
import { NOW } from "../support/records";
import { restartSession, startSession } from "../support/session";

test.each([
  ["ahead", DAY_MS],
  ["behind", -DAY_MS],
])("a clock one day %s stays corrected after an offline restart", async (_, errorMs) => {
  jest.setSystemTime(NOW + errorMs);
  server.clockOffsetMs = -errorMs;
  const session = await startSession();
  await session.callFunction("syncAccount", {});
  setConnected(false);
  expect((await restartSession(session)).clock.getNow()).toBe(NOW);
});

test("the correction ends once the user sets the clock right", async () => {
  const session = await startSession();
  session.preferences.setState({ clockOffsetMs: DAY_MS });
  await session.callFunction("syncAccount", {});
  expect(session.clock.getNow()).toBe(NOW);
});

test("a reply that a suspended app reads an hour late does not set the clock back", async () => {
  const session = await startSession();
  server.intercept = (_request, handle) => {
    const response = handle();
    jest.setSystemTime(NOW + HOUR_MS);
    return response;
  };
  await session.callFunction("syncAccount", {});
  expect(session.clock.getNow()).toBe(NOW + HOUR_MS);
});

test("a token that has expired by the server's clock is refreshed", async () => {
  const session = await startSession();
  server.intercept = ({ token }, handle) =>
    token === "partner-1:0"
      ? failWithStatus(401, { error: { status: "UNAUTHENTICATED" } })
      : handle();
  await session.callFunction("syncAccount", {});
  expect(server.requests.map(({ token }) => token)).toEqual(["partner-1:0", "partner-1:1"]);
});
