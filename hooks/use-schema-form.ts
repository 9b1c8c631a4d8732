import { toNestErrors } from "@hookform/resolvers";
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import * as v from "valibot";

export type Form<Values extends FieldValues, Output = unknown> = UseFormReturn<
  Values,
  unknown,
  Output
>;

/**
 * Metro loads `@hookform/resolvers/valibot` as CommonJS, which adds a second copy of both valibot
 * and react-hook-form (360 KB) to the bundle.
 */
function createResolver<Values extends FieldValues, Schema extends v.GenericSchema>(
  schema: Schema,
): Resolver<Values, unknown, v.InferOutput<Schema>> {
  return (values, _context, options) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };
    // Reversed, so that a field's first issue overwrites its later ones.
    const entries = result.issues
      .map((issue) => [v.getDotPath(issue) ?? "root", { type: issue.type, message: issue.message }])
      .reverse();
    return { values: {}, errors: toNestErrors(Object.fromEntries(entries), options) };
  };
}

/** Creates a form whose fields hold text as typed, and whose submit handler gets the parsed output. */
export function useSchemaForm<Values extends FieldValues, Schema extends v.GenericSchema>(
  schema: Schema,
  defaultValues: Values,
): Form<Values, v.InferOutput<Schema>> {
  return useForm({
    resolver: createResolver<Values, Schema>(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
