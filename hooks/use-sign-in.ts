import { useState } from "react";
import { useDevice } from "@/context/device-context";
import { createChallenge, requestSignInCode, type SignInChallenge } from "@/services/sign-in";
import { type Action, useAction } from "./use-action";
import { useBackHandler } from "./use-navigation";

export interface SignIn {
  /** Null until a code has been sent. */
  challenge: SignInChallenge | null;
  requestCode: Action<[phone: string]>;
  /** For a code that arrived although the reply was lost or the app was closed. */
  enterExistingCode(phone: string): void;
  changePhone(): void;
}

export function useSignIn(): SignIn {
  const device = useDevice();
  const [challenge, setChallenge] = useState<SignInChallenge | null>(null);
  const requestCode = useAction(async (phone: string) =>
    setChallenge(await requestSignInCode(device, phone)),
  );
  const enterExistingCode = (phone: string): void =>
    setChallenge(createChallenge(device, phone, 0));
  const changePhone = (): void => setChallenge(null);
  useBackHandler(challenge ? changePhone : null);
  return { challenge, requestCode, enterExistingCode, changePhone };
}
