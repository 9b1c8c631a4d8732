import { useEffect, useState } from "react";
import { AppError } from "@/domain/app-error";
import { ignoreError } from "@/services/ignore-error";
import { getCurrentPosition } from "@/services/location";
import type { Coordinates } from "@/types/common";
import { type Action, useAction } from "./use-action";

/** Reads the position if the permission is already granted. Only `request` prompts for it. */
export function usePosition(): { position: Coordinates | null; request: Action } {
  const [position, setPosition] = useState<Coordinates | null>(null);
  useEffect(() => {
    getCurrentPosition(false).then(setPosition, ignoreError);
  }, []);

  const request = useAction(async () => {
    const current = await getCurrentPosition(true).catch(ignoreError);
    if (!current) throw new AppError("location_denied", "location is denied or switched off");
    setPosition(current);
  });
  return { position, request };
}
