import { reloadAppAsync } from "expo";
import { AppError } from "@/domain/app-error";
import type { EpochMs } from "@/types/common";
import type { CaptureSource, PickedFile } from "@/types/drafts";
import { ignoreError } from "../ignore-error";
import type { Session } from "../session";
import { findPickedImages, openPicker } from "./pickers";

// Behind a picker Android may kill the process, or destroy only the activity. The second case stops
// the session and opens a new one, while this module's state survives.

interface PickRequest {
  source: CaptureSource;
  result: Promise<PickedFile[]>;
}

const openRequests = new Set<PickRequest>();

/** Never settles, so the draft's pending capture stays stored for the next session. */
function leaveToNextSession(): Promise<never> {
  return new Promise(() => {});
}

export function isPickerOpen(): boolean {
  return openRequests.size > 0;
}

export async function pickFiles(
  { stopController }: Session,
  source: CaptureSource,
  maxCount: number,
): Promise<PickedFile[]> {
  const request = { source, result: openPicker(source, maxCount) };
  openRequests.add(request);
  await request.result.catch(ignoreError);
  if (stopController.signal.aborted) return leaveToNextSession();
  openRequests.delete(request);
  return request.result;
}

/** Returns the result of an earlier session's `pickFiles`. Rejects if it was lost. */
export async function recoverPickedFiles(
  { ports }: Session,
  cameraOpenedAt: EpochMs | undefined,
): Promise<PickedFile[]> {
  const [request] = openRequests;
  openRequests.clear();
  if (request?.source === "file") return request.result;

  const files = await findPickedImages(ports.fileSystem, cameraOpenedAt);
  if (request) {
    // The image picker never settles that request, and cancels every later one until a reload.
    await reloadAppAsync("the image picker outlived its activity");
    return leaveToNextSession();
  }
  if (files.length === 0) throw new AppError("capture_interrupted", "the picker's result was lost");
  return files;
}
