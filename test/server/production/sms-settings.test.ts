import exampleSettings from "@/release/functions/sms-gateway.example.json";
import { parseSmsSettings } from "@/release/functions/sms-settings";
import { DLT_ID, SETTINGS_JSON } from "../support/sms-gateway";

test.each([
  ["a byte order mark", /^/, "\ufeff"],
  ["Windows line endings", /,"/g, ',\r\n"'],
  ["an upper-case encoding", '"form"', '" FORM "'],
  ["a space before the URL", '"https', '" https'],
  ["a space after a template id", `"id":"${DLT_ID}`, `"id":"${DLT_ID} `],
  ["a line break after the key", "sample-key", "sample-key\\n"],
])("reads settings with %s like the plain ones", (_, pattern, replacement) => {
  const json = SETTINGS_JSON.replace(pattern, replacement);
  expect(json).not.toBe(SETTINGS_JSON);
  expect(parseSmsSettings(json)).toEqual(parseSmsSettings(SETTINGS_JSON));
});

test("needs no headers for a gateway that takes its key in the body", () => {
  const { headers, ...settings } = JSON.parse(SETTINGS_JSON);
  expect(parseSmsSettings(JSON.stringify(settings)).headers).toEqual({});
});

test.each([
  ["SMS_GATEWAY is not set", /.*/, " "],
  ["is not valid JSON at position 84", 'sample-key"', 'sample-key",'],
  ["is not valid JSON", '"Basic sample-key"', "sample-key"],
  ["url must start with https://", "https:", "http:"],
  ["encoding must be json or form", '"form"', '"xml"'],
  ["encoding is missing", '"encoding":"form",', ""],
  ["successtext is not a known setting", '"encoding"', '"successtext":"ok","encoding"'],
  ["headers.Authorization has a non-ASCII character", "Basic ", "Basic\u00a0"],
  ["headers.Authorization is empty", "Basic sample-key", ""],
  ["headers must be of type Object", '{"Authorization":"Basic sample-key"}', '"sample-key"'],
  ["body must contain {phone}", "{phone}", "9000000010"],
  ["body has a placeholder other than", "{templateId}", "{template_id}"],
  ["body has a long number that must be in quotes", `"${DLT_ID}"`, DLT_ID],
  ["templates.otp.en.id must be a string", `"id":"${DLT_ID}"`, `"id":${DLT_ID}`],
  ["templates.otp.en.text must have 1 {#var#} slots", "{#var#}", "{code}"],
  ["templates.otp.hindi is not a known setting", '"hi"', '"hindi"'],
])("reports: %s, without quoting the key", (expected, pattern, replacement) => {
  const parseSettings = () => parseSmsSettings(SETTINGS_JSON.replace(pattern, replacement));
  expect(parseSettings).toThrow(expected);
  expect(parseSettings).not.toThrow("sample-k");
});

test("names each value of the example file that is not filled in", () => {
  expect(() => parseSmsSettings(JSON.stringify(exampleSettings))).toThrow(
    /headers.Authorization still has.*body still has.*templates.otp.en.id still has/,
  );
});
