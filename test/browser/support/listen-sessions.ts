/** Reads the messages of one request of Firestore's WebChannel transport. */
export function parseRequestMessages(request) {
  const fields = [...new URLSearchParams(request.postData() ?? "")];
  return fields.filter(([name]) => name.endsWith("__data__")).map(([, json]) => JSON.parse(json));
}

/** Sends the messages with which the SDK would have unsubscribed the session's open listeners. */
async function removeTargets({ url, requestNumber, messages }) {
  const removals = messages
    .filter(
      ({ addTarget }, index) =>
        addTarget &&
        !messages.slice(index).some(({ removeTarget }) => removeTarget === addTarget.targetId),
    )
    .map(({ database, addTarget }) => ({ database, removeTarget: addTarget.targetId }));
  if (!url || removals.length === 0) return;

  // The emulator waits for any message that a fault dropped, and ignores those it already has.
  const fields = [...messages, ...removals].map((message, index) => [
    `req${index}___data__`,
    JSON.stringify(message),
  ]);
  const query = new URLSearchParams({
    VER: 8,
    SID: url.searchParams.get("SID"),
    RID: requestNumber + 1,
    AID: url.searchParams.get("AID"),
  });
  await fetch(`${url.origin}${url.pathname}?${query}`, {
    method: "POST",
    body: new URLSearchParams([["count", fields.length], ["ofs", 0], ...fields]),
    signal: AbortSignal.timeout(5000),
  });
}

/**
 * The Firestore emulator keeps the listeners of a closed page and runs their queries at every
 * write, which slows each later test. This removes those of each abandoned session, and resolves
 * to a function that closes the app and removes the rest.
 */
export async function trackListenSessions(page) {
  const sessions = [];
  const removeListeners = () => Promise.allSettled(sessions.splice(0).map(removeTargets));

  // The SDK ends a session with a beacon, after which the emulator accepts no removal for it.
  await page.addInitScript("navigator.sendBeacon = () => true");
  page.on("request", (request) => {
    const url = new URL(request.url());
    if (!url.pathname.endsWith("/Listen/channel")) return;
    if (!url.searchParams.has("SID")) {
      // A reload or a reconnection abandons the previous session.
      void removeListeners();
      sessions.push({ messages: [] });
    }
    const session = sessions.at(-1);
    if (!session) return;
    if (url.searchParams.has("SID")) session.url = url;
    const requestNumber = Number(url.searchParams.get("RID"));
    if (request.method() !== "POST" || requestNumber === session.requestNumber) return;
    session.requestNumber = requestNumber;
    session.messages.push(...parseRequestMessages(request));
  });
  return async () => {
    // A running SDK fails an assertion if it receives a removal that it did not request.
    await page.goto("about:blank");
    await removeListeners();
  };
}
