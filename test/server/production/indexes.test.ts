import { indexes, fieldOverrides } from "@/firestore.indexes.json";
import * as serverQueries from "@/functions/core/queries";
import * as appQueries from "@/services/live/queries";
import {
  buildSampleQueries,
  createAppQuerySamples,
  SERVER_QUERY_SAMPLES,
} from "../support/query-samples";

// The emulator runs any query without an index, so these tests apply production's rules.

const specs = [
  ...buildSampleQueries(appQueries, createAppQuerySamples("partner", "driver")),
  ...buildSampleQueries(serverQueries, SERVER_QUERY_SAMPLES),
];

function isRangeFilter([, operator]) {
  return ["<=", ">", ">="].includes(operator);
}

/** Returns null for a query that single-field indexes serve: equality alone, or one ordered field. */
function describeRequiredIndex({ collection, filters, orderBy }) {
  const fields = [
    ...filters
      .filter((filter) => !isRangeFilter(filter))
      .map(
        ([field, operator]) =>
          `${field} ${operator === "array-contains-any" ? "CONTAINS" : "ASCENDING"}`,
      ),
    ...orderBy.map(
      ([field, direction]) => `${field} ${direction === "asc" ? "ASCENDING" : "DESCENDING"}`,
    ),
  ];
  return orderBy.length > 0 && fields.length > 1
    ? `COLLECTION ${collection}: ${fields.join(", ")}`
    : null;
}

function describeIndex({ queryScope, collectionGroup, fields }) {
  const descriptions = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${queryScope} ${collectionGroup}: ${descriptions.join(", ")}`;
}

test("the composite indexes are exactly those that the queries need", () => {
  const requiredIndexes = new Set(specs.map(describeRequiredIndex).filter(Boolean));
  expect(indexes.map(describeIndex).sort()).toEqual([...requiredIndexes].sort());
});

test("a range filter is on the first ordered field", () => {
  const invalidSpecs = specs.filter(({ filters, orderBy }) =>
    filters.filter(isRangeFilter).some(([field]) => field !== orderBy[0]?.[0]),
  );
  expect(invalidSpecs).toEqual([]);
});

const exemptFields = fieldOverrides.map(
  ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
);

function listQueriedFields({ collection, filters, orderBy }) {
  return [...filters, ...orderBy].map(([field]) => `${collection}.${field}`);
}

test("no query uses a field that is exempt from indexing", () => {
  const queriedFields = specs.flatMap(listQueriedFields);
  expect(queriedFields.filter((field) => exemptFields.includes(field))).toEqual([]);
});

test("a subfield of an exempt map is queried only through a composite index", () => {
  const queriedFields = specs
    .filter((spec) => !describeRequiredIndex(spec))
    .flatMap(listQueriedFields);
  const isExemptSubfield = (field) => exemptFields.some((path) => field.startsWith(`${path}.`));
  expect(queriedFields.filter(isExemptSubfield)).toEqual([]);
});

test("file contents are not indexed", () => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup: "fileChunks",
    fieldPath: "bytes",
    indexes: [],
  });
});

test.each(["otpChallenges", "rateLimits", "requestReceipts"])(
  "%s has a TTL policy",
  (collectionGroup) => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: "deleteAt",
      ttl: true,
      indexes: [],
    });
  },
);
