import * as v from "valibot";
import { AppError } from "@/domain/app-error";
import { dayInIndia } from "@/domain/calendar";
import { decodeMessage } from "@/domain/schemas/fields";
import type { Account, Role } from "@/types/accounts";
import type { Day } from "@/types/common";
import type { FunctionInput, FunctionName, FunctionOutput } from "@/types/contracts";
import type { Context } from "./context";

export interface CallRequest {
  data: unknown;
  uid: string | null;
  clientAddress: string;
}

export type Callable<Name extends FunctionName> = (
  context: Context,
  request: CallRequest,
) => Promise<FunctionOutput<Name>>;

export interface CallContext extends Context {
  caller: Account;
}

type InputSchema<Name extends FunctionName> = v.GenericSchema<unknown, FunctionInput<Name>>;

interface CallableDefinition<Name extends FunctionName> {
  /** The role that the caller needs; `any` admits every existing account. */
  role: Role | "any";
  schema: InputSchema<Name> | ((today: Day) => InputSchema<Name>);
  handle(context: CallContext, input: FunctionInput<Name>): Promise<FunctionOutput<Name>>;
}

export const noFieldsSchema = v.strictObject({});

/** The error names the field and the rule, and never the value, which may be personal. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  data: unknown,
): Output {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue)?.slice(0, 100) ?? "data";
  throw new AppError(
    "invalid_input",
    `${field} failed validation: ${decodeMessage(issue.message).code}`,
    { field },
  );
}

/** Defines a signed-in function. The role comes from the account record, since tokens go stale. */
export function defineCallable<Name extends FunctionName>({
  role,
  schema,
  handle,
}: CallableDefinition<Name>): Callable<Name> {
  return async (context, { data, uid }) => {
    const caller = uid === null ? null : await context.database.get("accounts", uid);
    if (!caller) throw new AppError("unauthenticated", "the caller has no account");
    if (role !== "any" && caller.role !== role) {
      throw new AppError("forbidden", `the caller's role is ${caller.role}, expected ${role}`);
    }
    const input = parseInput(
      typeof schema === "function" ? schema(dayInIndia(context.now)) : schema,
      data,
    );
    return handle({ ...context, caller }, input);
  };
}

export function requireRecord<Value>(record: Value | null | undefined, parameter: string): Value {
  if (!record) throw new AppError("not_found", `${parameter} matches no record`);
  return record;
}

/** Reports another partner's record as missing, which does not reveal that it exists. */
export function requireOwnRecord<Value extends { partnerId: string }>(
  record: Value | null | undefined,
  caller: Account,
  parameter: string,
): Value {
  return requireRecord(record?.partnerId === caller.id ? record : null, parameter);
}
