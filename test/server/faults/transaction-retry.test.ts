import { GrpcStatus } from "firebase-admin/firestore";
import { setTimeout as sleep } from "node:timers/promises";
import { createList } from "../support/outcomes";
import { TestServer } from "../support/test-server";

test("staggered transactions that deadlock on the emulator all commit", async () => {
  const server = new TestServer();
  async function incrementTotal(delayMs) {
    await server.ports.database.runTransaction(async (transaction) => {
      const usage = await transaction.get("rateLimits", "counter");
      if (!usage) await sleep(delayMs);
      transaction.set("rateLimits", "counter", { total: (usage?.total ?? 0) + 1 });
    });
  }
  await Promise.all(createList(20, (index) => incrementTotal(index * 80)));
  expect(await server.getRecord("rateLimits", "counter")).toEqual({ total: 20 });
});

test("a transaction whose read the emulator reports as closed is retried", async () => {
  const closedError = Object.assign(new Error("Transaction is invalid or closed."), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  const callback = jest.fn().mockRejectedValueOnce(closedError).mockResolvedValue("committed");
  expect(await new TestServer().ports.database.runTransaction(callback)).toBe("committed");
});
