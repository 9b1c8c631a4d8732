const listeners = new Set();

export const auth = { currentUser: null, authStateReady: async () => {} };

export function resetAuth() {
  auth.currentUser = null;
  listeners.clear();
}

/** An ID token is `<uid>:<number of refreshes>`. */
export function setSignedInUser(uid) {
  let refreshCount = 0;
  async function getIdToken(shouldRefresh) {
    if (shouldRefresh) refreshCount += 1;
    return `${uid}:${refreshCount}`;
  }
  auth.currentUser = uid === null ? null : { uid, getIdToken };
  for (const listener of listeners) listener(auth.currentUser);
}

export function onAuthStateChanged(_auth, listener) {
  listeners.add(listener);
  void auth.authStateReady().then(() => listener(auth.currentUser));
}

export const getReactNativePersistence = (storage) => ({ storage });
export const initializeAuth = (app, options) => Object.assign(auth, { app, ...options });
export const signInWithCustomToken = async (_auth, uid) => setSignedInUser(uid);
export const signOut = async () => setSignedInUser(null);
