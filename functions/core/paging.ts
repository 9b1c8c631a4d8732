import pLimit from "p-limit";
import * as v from "valibot";
import type { Page } from "@/types/contracts/staff";
import type { QuerySpec } from "@/types/queries";
import { parseInput } from "./callable";
import type { Collection, Collections } from "./collections";
import type { Context } from "./context";
import type { Cursor } from "./database";
import { logFailure } from "./log";

const JOB_CONCURRENCY = 8;

const recordKeySchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-][\w-]*$/));

export const cursorSchema = v.optional(v.pipe(v.string(), v.maxLength(1000)));
export const pageInputSchema = v.strictObject({ cursor: cursorSchema });

function decodeCursor(cursor: string, spec: QuerySpec): Cursor {
  const schema = v.object({
    cursor: v.pipe(
      v.string(),
      v.parseJson(),
      v.array(v.union([v.string(), v.number(), v.boolean()])),
      v.length(spec.orderBy.length + 1),
      v.check((values) => v.is(recordKeySchema, values.at(-1))),
    ),
  });
  return parseInput(schema, { cursor: Buffer.from(cursor, "base64url").toString() }).cursor;
}

/** Reads one page for a function's caller, with an opaque cursor. */
export async function readPage<Name extends Collection>(
  { database }: Context,
  spec: QuerySpec<Name>,
  cursor: string | undefined,
): Promise<Page<Collections[Name]>> {
  const { items, nextCursor } = await database.queryPage(
    spec,
    cursor ? decodeCursor(cursor, spec) : null,
  );
  return {
    items,
    nextCursor: nextCursor && Buffer.from(JSON.stringify(nextCursor)).toString("base64url"),
  };
}

/** Calls `handle` for every match, a page at a time. A failure is logged and does not stop the rest. */
export async function processRecords<Name extends Collection>(
  { database }: Context,
  spec: QuerySpec<Name>,
  handle: (record: Collections[Name]) => Promise<unknown>,
): Promise<{ failureCount: number }> {
  const limitConcurrency = pLimit(JOB_CONCURRENCY);
  let failureCount = 0;

  async function processRecord(record: Collections[Name]): Promise<void> {
    try {
      await handle(record);
    } catch (error) {
      failureCount += 1;
      logFailure(`processing ${spec.collection}/${"id" in record ? record.id : "?"} failed`, error);
    }
  }

  let page = await database.queryPage(spec, null);
  while (true) {
    await Promise.all(page.items.map((record) => limitConcurrency(processRecord, record)));
    if (!page.nextCursor) return { failureCount };
    page = await database.queryPage(spec, page.nextCursor);
  }
}

/** `processRecords` for a caller that is retried as a whole: it rejects if any record failed. */
export async function processAllRecords<Name extends Collection>(
  context: Context,
  spec: QuerySpec<Name>,
  handle: (record: Collections[Name]) => Promise<unknown>,
): Promise<void> {
  const { failureCount } = await processRecords(context, spec, handle);
  if (failureCount > 0) throw new Error(`${failureCount} records of ${spec.collection} failed`);
}
