import { useEffect, useState } from "react";
import { useSession } from "@/context/session-context";
import { AppError, getErrorDetails } from "@/domain/app-error";
import type { ErrorDetails } from "@/types/errors";
import { type Action, useAction } from "./use-action";
import { useIsOffline } from "./use-live-list";

interface MediaState {
  uri: string | null;
  error: ErrorDetails | null;
}

const LOADING_STATE: MediaState = { uri: null, error: null };

/** Resolves a file key to a local URI. It downloads the file once, and tries again on reconnecting. */
export function useMediaUri(fileKey: string): MediaState {
  const { media } = useSession();
  const isOffline = useIsOffline();
  const [result, setResult] = useState<(MediaState & { fileKey: string }) | null>(null);

  useEffect(() => {
    let isCurrent = true;
    media.get(fileKey).then(
      (uri) => isCurrent && setResult({ fileKey, uri, error: null }),
      (error: unknown) =>
        isCurrent && setResult({ fileKey, uri: null, error: getErrorDetails(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [media, fileKey, isOffline]);

  // A recycled list row keeps its state, which then belongs to another file.
  return result?.fileKey === fileKey ? result : LOADING_STATE;
}

export function useOpenPdf(): Action<[fileKey: string]> {
  const { media, localFiles } = useSession();
  return useAction(async (fileKey: string) => {
    await media.get(fileKey);
    await localFiles.openPdf(fileKey).catch((error: unknown) => {
      throw new AppError("link_unsupported", String(error));
    });
  });
}
