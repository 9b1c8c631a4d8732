import { signInWithCustomToken } from "firebase/auth";
import { AppError } from "@/domain/app-error";
import type { EpochMs } from "@/types/common";
import type { Device } from "./device";
import { createFunctionClient } from "./function-client";

export interface SignInChallenge {
  phone: string;
  resendAt: EpochMs;
  submitCode(code: string): Promise<void>;
}

export function createChallenge(device: Device, phone: string, resendAt: EpochMs): SignInChallenge {
  const callFunction = createFunctionClient(device, null);
  // A code works once, so its token is kept for a retry of the second request.
  let token: string | null = null;
  return {
    phone,
    resendAt,
    async submitCode(code) {
      token ??= (await callFunction("verifyOtp", { phone, code })).token;
      try {
        await signInWithCustomToken(device.ports.auth, token);
      } catch (error) {
        throw new AppError("network", `signInWithCustomToken failed: ${String(error)}`);
      }
    },
  };
}

export async function requestSignInCode(device: Device, phone: string): Promise<SignInChallenge> {
  const callFunction = createFunctionClient(device, null);
  const { language } = device.preferences.getState();
  const { resendAt } = await callFunction("requestOtp", { phone, language });
  return createChallenge(device, phone, resendAt);
}
