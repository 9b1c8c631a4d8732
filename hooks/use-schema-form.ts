import { valibotResolver } from "@hookform/resolvers/valibot";
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { GenericSchema, InferOutput } from "valibot";

export type Form<Values extends FieldValues, Output = unknown> = UseFormReturn<
  Values,
  unknown,
  Output
>;

/** Creates a form whose fields hold text as typed, and whose submit handler gets the parsed output. */
export function useSchemaForm<Values extends FieldValues, Schema extends GenericSchema>(
  schema: Schema,
  defaultValues: Values,
): Form<Values, InferOutput<Schema>> {
  // A field can hold a value that the schema's input type excludes, such as a choice not yet made.
  const resolver = valibotResolver(schema as GenericSchema<FieldValues>) as Resolver<
    Values,
    unknown,
    InferOutput<Schema>
  >;
  return useForm({ resolver, defaultValues: defaultValues as DefaultValues<Values> });
}
