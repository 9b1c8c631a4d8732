import axios from "axios";
import { SECOND_MS } from "@/constants/time";
import type { SmsService } from "@/types/sms";
import { parseSmsSettings, renderSms } from "./sms-settings";

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const CONTENT_TYPES = { json: "application/json", form: "application/x-www-form-urlencoded" };

/** Replaces each `{name}` in the strings of `body` in one pass, so a value is never read as a placeholder. */
function fillBody(body: object, values: Record<string, string>): object {
  return JSON.parse(JSON.stringify(body), (_, value: unknown) =>
    typeof value === "string"
      ? value.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder)
      : value,
  );
}

/** `getSettingsJson` is called for each message, because a secret is readable only at run time. */
export function createSmsGateway(
  getSettingsJson: () => string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsService {
  return {
    async send(phone, message) {
      const { url, headers, encoding, body, successText, templates } =
        parseSmsSettings(getSettingsJson());
      const { id: templateId, text } = renderSms(templates, message);
      const isUnicode = /^[ -~\n]*$/.test(text) ? "0" : "1";
      const response = await axios.post<string>(
        url,
        fillBody(body, { phone, text, templateId, isUnicode }),
        {
          headers: { ...headers, "Content-Type": CONTENT_TYPES[encoding] },
          responseType: "text",
          maxRedirects: 0,
          signal: AbortSignal.timeout(timeoutMs),
        },
      );
      if (!response.data.includes(successText))
        throw new Error("the SMS gateway's response does not contain successText");
    },
  };
}
