import axios, { HttpStatusCode, isAxiosError } from "axios";
import type { Auth } from "firebase/auth";
import { SECOND_MS } from "@/constants/time";
import { AppError } from "@/domain/app-error";
import type { CallFunction, FunctionInput, FunctionName, FunctionResult } from "@/types/contracts";
import type { ErrorDetails } from "@/types/errors";
import type { AppPorts } from "@/types/ports";
import type { Clock } from "./clock";
import { assertConnected, type Network } from "./network";

const CALL_TIMEOUT_MS = 30 * SECOND_MS;
/** Long enough for two concurrent chunks on a 32 kbit/s link. */
const CHUNK_TIMEOUT_MS = 180 * SECOND_MS;

interface ClientDependencies {
  ports: Pick<AppPorts, "auth" | "settings">;
  clock: Clock;
  network: Network;
}

interface ErrorBody {
  error?: { status: string; message: string; details?: ErrorDetails };
}

async function createHeaders(
  auth: Auth,
  accountId: string | null,
  shouldRefreshToken: boolean,
): Promise<Record<string, string>> {
  if (accountId === null) return {};
  await auth.authStateReady();
  // One account's queue must never be sent with another account's token.
  if (auth.currentUser?.uid !== accountId)
    throw new AppError("unauthenticated", `${accountId} is not signed in`);
  return { Authorization: `Bearer ${await auth.currentUser.getIdToken(shouldRefreshToken)}` };
}

/** Only a function's own refusal carries `details`. Any other failure can be retried. */
function toAppError(name: FunctionName, error: unknown): AppError {
  if (error instanceof AppError) return error;
  const body = isAxiosError<ErrorBody | null>(error) ? error.response?.data?.error : undefined;
  if (body?.details) return new AppError(body.details.code, body.message, body.details.params);
  return new AppError(body ? "internal" : "network", `${name} failed: ${String(error)}`);
}

/** Creates a client for the callable protocol. With a null `accountId` it calls signed out. */
export function createFunctionClient(
  { ports, clock, network }: ClientDependencies,
  accountId: string | null,
): CallFunction {
  async function postCall<Name extends FunctionName>(
    name: Name,
    input: FunctionInput<Name>,
    shouldRefreshToken: boolean,
  ): Promise<FunctionResult<Name>> {
    const isChunk = name === "uploadFileChunk" || name === "downloadFileChunk";
    const headers = await createHeaders(ports.auth, accountId, shouldRefreshToken);
    const sentAt = clock.getNow();
    const { data } = await axios.post(
      `${ports.settings.functionsUrl}/${name}`,
      { data: input },
      { headers, timeout: isChunk ? CHUNK_TIMEOUT_MS : CALL_TIMEOUT_MS },
    );
    // A captive portal also answers 200.
    if (typeof data?.result?.serverTime !== "number") throw new Error("the response has no result");
    clock.recordServerTime(data.result.serverTime, sentAt);
    return data.result;
  }

  return async (name, input) => {
    assertConnected(network);
    try {
      return await postCall(name, input, false).catch((error: unknown) => {
        // Auth times a token's expiry on the device's clock, which the user can set back.
        if (isAxiosError(error) && error.response?.status === HttpStatusCode.Unauthorized)
          return postCall(name, input, true);
        throw error;
      });
    } catch (error) {
      throw toAppError(name, error);
    }
  };
}
