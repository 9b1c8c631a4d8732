import { useRef, useState } from "react";
import { getErrorDetails } from "@/domain/app-error";
import type { ErrorDetails } from "@/types/errors";

export interface Action<Args extends unknown[] = []> {
  /** Resolves to true on success, and never rejects. A call made while one is running is ignored. */
  run(...args: Args): Promise<boolean>;
  isRunning: boolean;
  error: ErrorDetails | null;
}

export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [state, setState] = useState<Omit<Action, "run">>({ isRunning: false, error: null });
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    const error = await perform(...args).then(() => null, getErrorDetails);
    isRunningRef.current = false;
    setState({ isRunning: false, error });
    return error === null;
  }

  return { ...state, run };
}

/** Fixes the arguments of `action`, for a component that runs it without any. */
export function bindAction<Args extends unknown[]>(action: Action<Args>, ...args: Args): Action {
  return { ...action, run: () => action.run(...args) };
}
