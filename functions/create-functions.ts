import { onDocumentCreated, onDocumentUpdated } from "firebase-functions/firestore";
import { type CallableRequest, onCall } from "firebase-functions/https";
import { type GlobalOptions, setGlobalOptions } from "firebase-functions/options";
import { onSchedule } from "firebase-functions/scheduler";
import { FUNCTIONS_REGION } from "@/constants/region";
import { INDIA_TIME_ZONE } from "@/constants/time";
import { copyProfile } from "./accounts/copy-profile";
import { CALLABLES } from "./callables";
import type { CallRequest } from "./core/callable";
import type { Context, ServerPorts } from "./core/context";
import { toHttpsError } from "./core/https-error";
import { logFailure } from "./core/log";
import { JOBS } from "./jobs";
import { sendOutboxEntry } from "./notifications/sms-outbox";
import { registerTicket } from "./support/register-ticket";

function toCallRequest({ data, auth, rawRequest }: CallableRequest): CallRequest {
  // Google's front end appends the peer's address. The caller controls every earlier entry.
  const forwardedAddress = rawRequest.get("x-forwarded-for")?.split(",").at(-1)?.trim();
  return { data, uid: auth?.uid ?? null, clientAddress: forwardedAddress ?? "" };
}

/** Creates the Cloud Functions that an entry point exports, keyed by their deployed names. */
export function createFunctions(
  ports: ServerPorts,
  options: GlobalOptions = {},
): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, ...options });
  const createContext = (): Context => ({ ...ports, now: Date.now() });

  const callables = Object.entries(CALLABLES).map(([name, call]) => [
    name,
    onCall(async (request) => {
      try {
        return { ...(await call(createContext(), toCallRequest(request))), serverTime: Date.now() };
      } catch (error) {
        throw toHttpsError(name, error);
      }
    }),
  ]);
  const jobs = Object.entries(JOBS).map(([name, { run, ...timing }]) => [
    name,
    onSchedule({ ...timing, timeZone: INDIA_TIME_ZONE }, () => run(createContext())),
  ]);

  return {
    ...Object.fromEntries([...callables, ...jobs]),
    onSmsQueued: onDocumentCreated("smsOutbox/{id}", ({ params }) =>
      sendOutboxEntry(createContext(), params.id).catch((error: unknown) =>
        logFailure("sending an SMS failed", error),
      ),
    ),
    onTicketCreated: onDocumentCreated(
      { document: "supportTickets/{id}", retry: true },
      ({ params, time }) => registerTicket(createContext(), params.id, Date.parse(time)),
    ),
    onPartnerUpdated: onDocumentUpdated(
      { document: "partners/{id}", retry: true },
      async ({ data, params }) => {
        const hasCopiedFieldChanged = ["name", "upiId"].some(
          (field) => data?.before.get(field) !== data?.after.get(field),
        );
        if (hasCopiedFieldChanged) await copyProfile(createContext(), params.id);
      },
    ),
  };
}
