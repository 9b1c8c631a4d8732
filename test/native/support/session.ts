import { randomUUID } from "node:crypto";
import { FILE_CHUNK_BYTES } from "@/constants/limits";
import { BLANK_DOCUMENT_VALUES } from "@/domain/drafts";
import { createNewVehicleDraft, parseVehicleDraft } from "@/domain/vehicle-draft";
import { fileSystem } from "@/release/adapters/file-system";
import { createMediaStore } from "@/release/adapters/media-store";
import { createPushService } from "@/release/adapters/push-service";
import { openDevice } from "@/services/device";
import { captureFiles } from "@/services/media/capture";
import { submitDraft } from "@/services/queue/unsent-work";
import { openSession, stopSession } from "@/services/session";
import { auth, setSignedInUser } from "../fakes/firebase-auth";
import { firestore } from "../fakes/firestore";
import { writeCacheFile, writeImageFile } from "../fakes/images";
import { getDocumentAsync, launchCameraAsync } from "../fakes/pickers";
import { BOOKING, PARTNER_ID } from "./records";

export const DRAFT = {
  ...createNewVehicleDraft("vehicle-2", null),
  forms: {
    vehicle: {
      regNumber: "dl 1rt b 1234",
      category: "sedan",
      makeModel: "Dzire",
      year: "2022",
      seats: "4",
      ac: true,
    },
    insurance: { ...BLANK_DOCUMENT_VALUES, number: "POLICY-1", printedExpiryDate: "31/03/2028" },
  },
};

const TRIP_ACTIONS = [
  { type: "start", odoStart: 1000, wasOffline: true },
  {
    type: "end",
    odoStart: 1000,
    odoEnd: 1150,
    tolls: 300,
    interstateTax: 0,
    correctedMinutes: null,
  },
  { type: "payment", method: "cash" },
];

/** Runs pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Opens the app's services with the release adapters, on whatever the device has stored. */
export async function startSession(accountId = PARTNER_ID) {
  setSignedInUser(accountId);
  const settings = { functionsUrl: "https://functions.invalid" };
  const push = createPushService();
  const device = await openDevice({
    settings,
    auth,
    firestore,
    fileSystem,
    createMediaStore,
    push,
  });
  return openSession(device, accountId);
}

export function restartSession(session, accountId = session.accountId) {
  stopSession(session);
  return startSession(accountId);
}

export function listQueueItems(session) {
  return session.queue.store.getState().items;
}

export function listDrafts(session) {
  return Object.values(session.drafts.store.getState().drafts);
}

export function addFiles(session, section, source) {
  return captureFiles(
    session,
    session.drafts.resolve(DRAFT),
    { section, replacedKey: null },
    source,
  );
}

export function takePhoto(session, section = "photos", uri = writeImageFile()) {
  launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri, fileName: "photo.jpg" }] });
  return addFiles(session, section, "camera");
}

export function pickFile(session, name, content) {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: writeCacheFile(content), name }] });
  return addFiles(session, "insurance", "file");
}

/** Gives `DRAFT` a photo and an insurance PDF of three chunks. */
export async function fillListing(session) {
  await takePhoto(session);
  await pickFile(session, "policy.pdf", "%PDF-1.7".padEnd(2 * FILE_CHUNK_BYTES + 1));
}

/** Saves the stored `DRAFT` with new ids, as each tap on Save does. */
export function submitListing(session) {
  const draft = session.drafts.resolve(DRAFT);
  const submission = parseVehicleDraft(draft, "2027-03-10");
  const documents = submission.documents.map((document) => ({ ...document, id: randomUUID() }));
  const input = {
    ...submission,
    documents,
    requestId: randomUUID(),
    vehicleId: draft.id,
    baseRevision: 0,
  };
  return submitDraft(session, { name: "saveVehicle", input, draft });
}

/** Queues Start, End and Payment. */
export async function queueTrip({ queue, clock }, bookingId = BOOKING.id) {
  for (const action of TRIP_ACTIONS) {
    const input = {
      requestId: randomUUID(),
      bookingId,
      action: { ...action, tappedAt: clock.getNow() },
    };
    await queue.add({ name: "recordTripAction", input, booking: { ...BOOKING, id: bookingId } });
  }
}

/** Names each request by its function, or a trip action by its type. */
export function listCallNames(requests) {
  return requests.map(({ name, input }) => input.action?.type ?? name);
}
