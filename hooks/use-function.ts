import { useSession } from "@/context/session-context";
import type { FunctionInput, FunctionName } from "@/types/contracts";
import { type Action, useAction } from "./use-action";

/** Calls a function at once, without the queue. Offline, the action fails with a message. */
export function useFunction<Name extends FunctionName>(
  name: Name,
): Action<[input: FunctionInput<Name>]> {
  const { callFunction } = useSession();
  return useAction((input: FunctionInput<Name>) => callFunction(name, input));
}
