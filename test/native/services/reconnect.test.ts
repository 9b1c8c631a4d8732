import { enableNetwork } from "../fakes/firestore";
import { setConnected } from "../fakes/network";
import { advanceTime, startSession } from "../support/session";

test("Firestore reconnects as soon as the signal returns", async () => {
  await startSession();
  setConnected(false);
  await advanceTime();
  expect(enableNetwork).not.toHaveBeenCalled();
  setConnected(true);
  await advanceTime();
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
