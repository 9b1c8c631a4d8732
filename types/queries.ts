export type FilterOperator = "==" | "<=" | ">" | ">=" | "in" | "array-contains-any";

export type QueryFilter = [field: string, operator: FilterOperator, value: unknown];
export type QueryOrder = [field: string, direction: "asc" | "desc"];

/** A Firestore query as plain data, so that a test can check it against the index file. */
export interface QuerySpec<Collection extends string = string> {
  collection: Collection;
  filters: QueryFilter[];
  orderBy: QueryOrder[];
  limit: number;
}
