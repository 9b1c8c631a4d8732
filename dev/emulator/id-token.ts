import axios from "axios";
import type { Auth } from "firebase-admin/auth";
import { API_KEY, AUTH_URL } from "./addresses";

/** Signs `uid` in to the Auth emulator without a code. */
export async function createTokens(
  auth: Auth,
  uid: string,
): Promise<{ idToken: string; refreshToken: string }> {
  const url = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${API_KEY}`;
  const { data } = await axios.post(
    url,
    { token: await auth.createCustomToken(uid), returnSecureToken: true },
    { proxy: false },
  );
  return data;
}
