/** The codes that registration numbers use today. Address and ISO lists differ for some states. */
// prettier-ignore
export const STATE_CODES = [
  "AN", "AP", "AR", "AS", "BR", "CG", "CH", "DD", "DL", "GA", "GJ", "HP",
  "HR", "JH", "JK", "KA", "KL", "LA", "LD", "MH", "ML", "MN", "MP", "MZ",
  "NL", "OD", "PB", "PY", "RJ", "SK", "TG", "TN", "TR", "UK", "UP", "WB",
] as const;

/** Replaced codes that are still on the road. The same number under the new code is another vehicle. */
export const LEGACY_STATE_CODES = ["UA", "OR", "DN", "TS"] as const;
