import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import exampleSettings from "@/release/functions/sms-gateway.example.json";
import { parseSmsSettings } from "@/release/functions/sms-settings";

export const DLT_ID = "1107000000000000001";
/** The example file, filled in as an operator would. */
export const SETTINGS_JSON = JSON.stringify(exampleSettings)
  .replace("Basic REPLACE", "Basic sample-key")
  .replaceAll("REPLACE", DLT_ID);

/** Starts a gateway on loopback that records its requests. A test can replace `respond`. */
export async function startMockGateway() {
  process.env.no_proxy = "127.0.0.1";
  const gateway = { requests: [], respond: (response) => response.end('{"status":"queued"}') };
  const listener = createServer(async (request, response) => {
    const body = await readText(request);
    gateway.requests.push({ method: request.method, headers: request.headers, body });
    gateway.respond(response, body);
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");

  const url = `http://127.0.0.1:${listener.address().port}/send`;
  gateway.settings = { ...parseSmsSettings(SETTINGS_JSON), url };
  gateway.stop = () => listener.close().closeAllConnections();
  return gateway;
}
