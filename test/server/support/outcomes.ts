import { AppError } from "@/domain/app-error";

/** Resolves to `ok` or the code of the call's `AppError`. Any other error fails the test. */
export async function getOutcome(call) {
  try {
    await call;
    return "ok";
  } catch (error) {
    if (error instanceof AppError) return error.code;
    throw error;
  }
}

export function countValues(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/** Calls `sendCall` for all of `inputs` at once, and counts each outcome. */
export async function countConcurrentOutcomes(inputs, sendCall) {
  const calls = inputs.map((input) => getOutcome(sendCall(input)));
  return countValues(await Promise.all(calls));
}

export function createList(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}
