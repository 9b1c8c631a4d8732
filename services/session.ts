import { signOut as signOutOfFirebase } from "firebase/auth";
import { createStore } from "zustand/vanilla";
import type { CallFunction } from "@/types/contracts";
import type { LocalFileStore, MediaStore } from "@/types/ports";
import type { QueueTask } from "@/types/queue";
import type { Device } from "./device";
import { createDirectWrites, type DirectWrites } from "./direct-writes";
import { createFunctionClient } from "./function-client";
import { ignoreError } from "./ignore-error";
import { createLiveLists, type LiveLists } from "./live/live-lists";
import { trimFileCache } from "./media/file-cache";
import type { FileImport, FileImports } from "./media/file-imports";
import { type QueueRunner, startQueueRunner } from "./queue/queue-runner";
import { loadQueue, type Queue } from "./queue/queue-store";
import { createTaskSender } from "./queue/task-sender";
import { removeSubmittedDrafts } from "./queue/unsent-work";
import { type Drafts, loadDrafts } from "./storage/drafts";
import { clearStorage } from "./storage/record-storage";
import { loadSavedLists, type SavedLists } from "./storage/saved-lists";

const MAX_FILE_CACHE_BYTES = 300_000_000;

/** The services of the signed-in account. */
export interface Session extends Device {
  accountId: string;
  callFunction: CallFunction;
  directWrites: DirectWrites;
  liveLists: LiveLists;
  savedLists: SavedLists;
  drafts: Drafts;
  queue: Queue;
  queueRunner: QueueRunner;
  sendTask(task: QueueTask): Promise<void>;
  localFiles: LocalFileStore;
  media: MediaStore;
  fileImports: FileImports;
  /** Aborted by `stopSession`. */
  stopController: AbortController;
}

export async function openSession(device: Device, accountId: string): Promise<Session> {
  const { ports, network, clock } = device;
  const [savedLists, drafts, queue] = await Promise.all([
    loadSavedLists(accountId),
    loadDrafts(accountId),
    loadQueue(accountId),
  ]);
  await removeSubmittedDrafts({ queue, drafts });
  const callFunction = createFunctionClient(device, accountId);
  const localFiles = ports.fileSystem.openStore(accountId);
  const media = ports.createMediaStore(callFunction, localFiles);
  const sendTask = createTaskSender({ callFunction, localFiles, media, queue });
  const session: Session = {
    ...device,
    accountId,
    callFunction,
    directWrites: createDirectWrites(ports.firestore, network),
    liveLists: createLiveLists(ports.firestore, savedLists),
    savedLists,
    drafts,
    queue,
    queueRunner: startQueueRunner({ queue, network, clock, sendTask }),
    sendTask,
    localFiles,
    media,
    fileImports: createStore<FileImport[]>(() => []),
    stopController: new AbortController(),
  };
  trimFileCache(session, MAX_FILE_CACHE_BYTES).catch(ignoreError);
  return session;
}

export function stopSession({ queueRunner, liveLists, stopController }: Session): void {
  stopController.abort();
  queueRunner.stop();
  liveLists.close();
}

/** Removes a signed-out account's lists, cached files and alerts. Its drafts and queue stay. */
export async function clearSessionCache(session: Session): Promise<void> {
  session.queue.clearAcknowledged();
  await Promise.all([
    clearStorage(`${session.accountId}/lists`),
    trimFileCache(session, 0),
    session.ports.push.replaceScheduledAlerts([]),
  ]);
}

export function signOut({ ports }: Device): Promise<void> {
  return signOutOfFirebase(ports.auth);
}

/** Removes everything that a deleted account stored on the device, then signs out. */
export async function eraseSession(session: Session): Promise<void> {
  const { accountId, localFiles } = session;
  stopSession(session);
  await clearStorage(accountId);
  for (const { fileKey } of await localFiles.list()) await localFiles.remove(fileKey);
  await signOut(session);
}
