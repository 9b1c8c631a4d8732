import { randomInt } from "node:crypto";

// Tests share one database and run in parallel, so each uses numbers of its own.

export function createPhone() {
  return `8${String(randomInt(1e9)).padStart(9, "0")}`;
}

export function createPlate() {
  const series = Array.from({ length: 3 }, () => String.fromCharCode(randomInt(65, 91))).join("");
  return `MH${randomInt(10, 100)}${series}${randomInt(1000, 10_000)}`;
}
