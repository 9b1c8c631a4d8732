import { AUTH_URL, FUNCTIONS_URL, HOST, PORTS } from "@/dev/emulator/addresses";

const SERVER_URLS = [
  `${FUNCTIONS_URL}/**`,
  `${AUTH_URL}/**`,
  `http://${HOST}:${PORTS.firestore}/**`,
];

/** Blocks the servers but not the app's own bundle, which a phone has installed. */
export async function blockServers(page) {
  for (const url of SERVER_URLS) await page.route(url, (route) => route.abort());
}

export async function unblockServers(page) {
  for (const url of SERVER_URLS) await page.unroute(url);
}

/** For each distinct call of `functionNames`: drops the request, then only the reply, then lets it pass. */
export async function dropEachCallTwice(page, functionNames) {
  const attemptCounts = new Map();
  await page.route(new RegExp(`/(${functionNames.join("|")})$`), async (route) => {
    const body = route.request().postData();
    const attempt = (attemptCounts.get(body) ?? 0) + 1;
    attemptCounts.set(body, attempt);
    if (attempt === 2) await route.fetch();
    await (attempt <= 2 ? route.abort() : route.continue());
  });
}
