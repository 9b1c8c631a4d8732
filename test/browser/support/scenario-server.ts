import { LocalServer, STAFF_PHONE } from "@/dev/emulator/local-server";
import { TEST_LOGINS } from "@/dev/seed/seed";

const SHARED_PHONES = [STAFF_PHONE, ...Object.values(TEST_LOGINS)];
const LISTENED_COLLECTIONS = [
  "vehicles",
  "drivers",
  "documents",
  "serviceOffers",
  "bookings",
  "notifications",
];

/** A `LocalServer` that remembers one test's accounts, so that their records can be deleted after it. */
export class ScenarioServer extends LocalServer {
  accountIds = [];

  async signIn(phone) {
    const caller = await super.signIn(phone);
    if (!SHARED_PHONES.includes(phone)) this.accountIds.push(caller.id);
    return caller;
  }

  /** At every write the emulator scans each listened collection whole, so they must stay small. */
  async deleteRecords() {
    if (this.accountIds.length === 0) return;
    const { firestore } = this.ports;
    const batch = firestore.batch();
    for (const name of LISTENED_COLLECTIONS) {
      const { docs } = await firestore
        .collection(name)
        .where("partnerId", "in", this.accountIds)
        .select()
        .get();
      for (const { ref } of docs) batch.delete(ref);
    }
    await batch.commit();
  }
}
