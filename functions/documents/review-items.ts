import { getDriverKey } from "@/domain/drivers";
import type { ReviewItem } from "@/types/contracts/staff";
import type { DocumentVersion } from "@/types/documents";
import type { Context } from "../core/context";

/** Adds the names that a reviewer compares with each document. */
export async function createReviewItems(
  { database }: Context,
  documents: DocumentVersion[],
): Promise<ReviewItem[]> {
  const getOwnerKey = ({ partnerId, ownerId }: DocumentVersion): string =>
    getDriverKey({ partnerId, id: ownerId });
  const driverDocuments = documents.filter(({ ownerType }) => ownerType === "driver");
  const [partners, drivers] = await Promise.all([
    database.getAll("partners", [...new Set(documents.map(({ partnerId }) => partnerId))]),
    database.getAll("drivers", [...new Set(driverDocuments.map(getOwnerKey))]),
  ]);
  return documents.map((document) => {
    const partner = partners.find((candidate) => candidate?.id === document.partnerId);
    const driver = drivers.find(
      (candidate) => candidate && getDriverKey(candidate) === getOwnerKey(document),
    );
    return {
      document,
      partnerName: partner?.businessName ?? partner?.name ?? "",
      driverName: driver?.name ?? null,
    };
  });
}
