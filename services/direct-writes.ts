import {
  doc,
  type Firestore,
  type FirestoreError,
  getDocsFromServer,
  runTransaction,
  type Transaction,
} from "firebase/firestore";
import { AppError } from "@/domain/app-error";
import type { PartnerProfile } from "@/types/accounts";
import type { SupportTicket } from "@/types/support";
import { buildQuery } from "./live/listeners";
import { selectById } from "./live/queries";
import { assertConnected, type Network } from "./network";

/** The few writes that the rules allow an owner to make without a function. */
export interface DirectWrites {
  updateProfile(partnerId: string, fields: Partial<PartnerProfile>): Promise<void>;
  setOfferEnabled(offerId: string, enabled: boolean): Promise<void>;
  markRead(notificationIds: string[]): Promise<void>;
  createTicket(ticket: SupportTicket): Promise<void>;
}

export function createDirectWrites(firestore: Firestore, network: Network): DirectWrites {
  /** A transaction fails without a connection, whereas a plain write waits in memory and can be lost. */
  async function commit(write: (transaction: Transaction) => unknown): Promise<void> {
    assertConnected(network);
    try {
      await runTransaction(firestore, async (transaction) => write(transaction), {
        maxAttempts: 2,
      });
    } catch (error) {
      const isDenied = (error as FirestoreError).code === "permission-denied";
      throw new AppError(isDenied ? "forbidden" : "network", String(error));
    }
  }

  return {
    updateProfile: (partnerId, fields) =>
      commit((transaction) => transaction.update(doc(firestore, "partners", partnerId), fields)),
    setOfferEnabled: (offerId, enabled) =>
      commit((transaction) =>
        transaction.update(doc(firestore, "serviceOffers", offerId), { enabled }),
      ),
    markRead: (notificationIds) =>
      commit((transaction) => {
        for (const id of notificationIds)
          transaction.update(doc(firestore, "notifications", id), { read: true });
      }),
    async createTicket(ticket) {
      try {
        await commit((transaction) =>
          transaction.set(doc(firestore, "supportTickets", ticket.id), ticket),
        );
      } catch (error) {
        // The rules deny a repeat, so a denial after a lost reply means that the ticket exists.
        const isDenied = error instanceof AppError && error.code === "forbidden";
        const spec = selectById("supportTickets", { partnerId: ticket.partnerId }, ticket.id);
        if (!isDenied || (await getDocsFromServer(buildQuery(firestore, spec))).empty) throw error;
      }
    },
  };
}
