import axios, { isAxiosError } from "axios";
import type { Auth } from "firebase/auth";
import { SECOND_MS } from "@/constants/time";
import { AppError } from "@/domain/app-error";
import type { CallFunction, FunctionName } from "@/types/contracts";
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
): Promise<Record<string, string>> {
  if (accountId === null) return {};
  await auth.authStateReady();
  // One account's queue must never be sent with another account's token.
  if (auth.currentUser?.uid !== accountId)
    throw new AppError("unauthenticated", `${accountId} is not signed in`);
  return { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` };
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
  return async (name, input) => {
    assertConnected(network);
    const isChunk = name === "uploadFileChunk" || name === "downloadFileChunk";
    try {
      const { data } = await axios.post(
        `${ports.settings.functionsUrl}/${name}`,
        { data: input },
        {
          headers: await createHeaders(ports.auth, accountId),
          timeout: isChunk ? CHUNK_TIMEOUT_MS : CALL_TIMEOUT_MS,
        },
      );
      // A captive portal also answers 200.
      if (typeof data?.result?.serverTime !== "number")
        throw new Error("the response has no result");
      // A chunk's transfer time would distort the offset.
      if (!isChunk) clock.recordServerTime(data.result.serverTime);
      return data.result;
    } catch (error) {
      throw toAppError(name, error);
    }
  };
}
