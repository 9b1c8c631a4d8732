import axios, { isCancel } from "axios";
import { SECOND_MS } from "@/constants/time";
import type { SmsService } from "@/types/sms";
import { fillBody, renderSms, type SmsSettings } from "./sms-settings";

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const CONTENT_TYPES = { json: "application/json", form: "application/x-www-form-urlencoded" };

/** Resolves to the response's text. */
async function postBody(
  { url, headers, encoding }: SmsSettings,
  body: object,
  timeoutMs: number,
): Promise<string> {
  try {
    const response = await axios.post<string>(url, body, {
      headers: { ...headers, "Content-Type": CONTENT_TYPES[encoding] },
      responseType: "text",
      maxRedirects: 0,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return response.data;
  } catch (error) {
    if (isCancel(error)) throw new Error(`the SMS gateway did not respond within ${timeoutMs} ms`);
    throw error;
  }
}

/** `getSettings` is called for each message, because a secret is readable only at run time. */
export function createSmsGateway(
  getSettings: () => SmsSettings,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsService {
  return {
    async send(phone, message) {
      const settings = getSettings();
      const { id: templateId, text } = renderSms(settings.templates, message);
      const isUnicode = /^[ -~\n]*$/.test(text) ? "0" : "1";
      const body = fillBody(settings.body, { phone, text, templateId, isUnicode });
      const responseText = await postBody(settings, body, timeoutMs);
      if (!responseText.includes(settings.successText))
        throw new Error("the SMS gateway's response does not contain successText");
    },
  };
}
