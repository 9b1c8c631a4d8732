import type { QueryFilter, QueryOrder, QuerySpec } from "@/types/queries";

interface QueryOptions {
  /** Equality filters. A field whose value is undefined is not filtered. */
  equals?: Record<string, unknown>;
  where?: QueryFilter[];
  orderBy?: QueryOrder[];
  limit: number;
}

export function createQuery<Collection extends string>(
  collection: Collection,
  { equals = {}, where = [], orderBy = [], limit }: QueryOptions,
): QuerySpec<Collection> {
  const equalityFilters = Object.entries(equals)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]): QueryFilter => [field, "==", value]);
  return { collection, filters: [...equalityFilters, ...where], orderBy, limit };
}
