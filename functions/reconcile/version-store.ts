import { isDeepStrictEqual } from "node:util";
import { AppError } from "@/domain/app-error";
import type { DocumentOwnerType, DocumentVersion } from "@/types/documents";
import type { TransactionContext } from "../core/context";
import type { Reader } from "../core/database";
import { selectVersions } from "../core/queries";

// A vehicle's or driver's record is the lock on its versions. A transaction reads that record
// before the versions and writes it with any of them, so the query needs no lock on an index range.

/** Reads every version of one vehicle's or driver's documents, oldest first. */
export async function readVersions(
  reader: Reader,
  partnerId: string,
  ownerType: DocumentOwnerType,
  ownerId: string,
): Promise<DocumentVersion[]> {
  const versions = await reader.query(selectVersions(partnerId, ownerId));
  return versions
    .filter((version) => version.ownerType === ownerType)
    .sort((left, right) => left.createdAt - right.createdAt);
}

/** Writes the versions in `after` that are new or differ from `before`, and resolves to their count. */
export async function writeVersions(
  { transaction, now }: TransactionContext,
  before: DocumentVersion[],
  after: DocumentVersion[],
): Promise<number> {
  const storedById = new Map(before.map((version) => [version.id, version]));
  const ids = after.map(({ id }) => id);
  // The caller chooses new ids, so one could name somebody else's document.
  const collisions = await transaction.getAll(
    "documents",
    ids.filter((id) => !storedById.has(id)),
  );
  if (collisions.some(Boolean) || new Set(ids).size < ids.length) {
    throw new AppError("invalid_input", "a document id is already in use", {
      field: "document.id",
    });
  }
  const changedVersions = after.filter(
    (version) => !isDeepStrictEqual(version, storedById.get(version.id)),
  );
  for (const version of changedVersions) {
    transaction.set("documents", version.id, { ...version, updatedAt: now });
  }
  return changedVersions.length;
}
