import { randomUUID } from "node:crypto";
import { hasPrintedDates, isExemptionClaim } from "@/domain/document-kinds";
import { getThumbnailKey } from "@/domain/files";
import { selectVersions } from "@/functions/core/queries";
import { uploadFile } from "@/release/adapters/media-store";
import type { PartnerType } from "@/types/accounts";
import type { SaveVehicleInput } from "@/types/contracts/listing";
import type { DecisionInput } from "@/types/contracts/staff";
import {
  type DocumentInput,
  type DocumentKind,
  type DocumentVersion,
  VEHICLE_DOCUMENT_KINDS,
} from "@/types/documents";
import type { VehicleDetails } from "@/types/vehicles";
import type { Caller, LocalServer } from "../emulator/local-server";
import { drawPage, drawVehicle } from "./sample-images";

// Builders of sample data, for the seed and the tests. They go through the real functions.

const SAMPLE_NUMBERS: Record<DocumentKind, string> = {
  rc: "",
  insurance: "SAMPLE/3001/0042",
  fitness: "",
  permit: "SAMPLE-CC-1207",
  aadhaar: "1353",
  licence: "KA0120190004821",
  gst: "29ZZZPQ4821K1ZO",
  pan: "ZZZPQ4821K",
};

/** Changes to each kind's default, which is valid for 300 days. Null leaves the document out. */
export type DocumentOverrides = Partial<Record<DocumentKind, Partial<DocumentInput> | null>>;

export interface VehicleOptions extends Partial<VehicleDetails> {
  regNumber: string;
  documents?: DocumentOverrides;
}

export async function uploadPage(partner: Caller, lines: string[] = []): Promise<string> {
  return uploadFile(
    partner.call,
    { fileKey: `${randomUUID()}.jpg`, bytes: await drawPage(lines) },
    "document",
  );
}

export async function uploadPhoto(partner: Caller, details: VehicleDetails): Promise<string> {
  const fileKey = `${randomUUID()}.jpg`;
  await uploadFile(
    partner.call,
    { fileKey: getThumbnailKey(fileKey), bytes: await drawVehicle(details, 320) },
    "thumbnail",
  );
  return uploadFile(partner.call, { fileKey, bytes: await drawVehicle(details, 640) }, "photo");
}

export async function prepareDocument(
  server: LocalServer,
  partner: Caller,
  kind: DocumentKind,
  overrides: Partial<DocumentInput> = {},
): Promise<DocumentInput> {
  const { validityBasis = "printed" } = overrides;
  const document: DocumentInput = {
    id: randomUUID(),
    kind,
    number: SAMPLE_NUMBERS[kind],
    validityBasis,
    validFrom: null,
    printedExpiryDate: hasPrintedDates(kind, validityBasis) ? server.getDay(300) : null,
    authorisationExpiryDate: null,
    permitKind: kind === "permit" ? "contract_carriage" : null,
    pageKeys: [],
    ...overrides,
  };
  if (overrides.pageKeys || isExemptionClaim(validityBasis)) return document;
  return {
    ...document,
    pageKeys: [
      await uploadPage(partner, [
        kind.toUpperCase(),
        document.number,
        document.printedExpiryDate ?? "",
      ]),
    ],
  };
}

/** Resolves to the new version's id. */
export async function sendDocument(
  server: LocalServer,
  partner: Caller,
  ownerId: string,
  kind: DocumentKind,
  overrides?: Partial<DocumentInput>,
): Promise<string> {
  const document = await prepareDocument(server, partner, kind, overrides);
  await partner.call("submitDocument", { ownerId, document });
  return document.id;
}

export function listVersions(
  server: LocalServer,
  partner: Caller,
  ownerId: string,
): Promise<DocumentVersion[]> {
  return server.ports.database.query(selectVersions(partner.id, ownerId));
}

/** Decides every version of `ownerId` that is in review, or only that of `kind`. */
export async function decidePendingVersions(
  server: LocalServer,
  partner: Caller,
  ownerId: string,
  decision: DecisionInput = { outcome: "approved" },
  kind?: DocumentKind,
): Promise<void> {
  const staff = await server.getStaff();
  for (const version of await listVersions(server, partner, ownerId)) {
    if (version.status === "under_review" && (!kind || version.kind === kind)) {
      await staff.call("decideDocument", { documentId: version.id, decision });
    }
  }
}

export async function registerPartner(
  server: LocalServer,
  phone: string,
  type: PartnerType,
): Promise<Caller> {
  const partner = await server.signIn(phone);
  await partner.call("createPartner", {
    type,
    name: "Sample Owner",
    businessName: "Sample Travels",
    city: "Bengaluru",
    state: "KA",
    language: "en",
  });
  return partner;
}

export async function registerVerifiedPartner(
  server: LocalServer,
  phone: string,
  type: PartnerType,
  licenceDays = 1500,
): Promise<Caller> {
  const partner = await registerPartner(server, phone, type);
  await sendDocument(server, partner, partner.id, "aadhaar");
  await sendDocument(server, partner, partner.id, "licence", {
    printedExpiryDate: server.getDay(licenceDays),
  });
  await sendDocument(server, partner, partner.id, "pan");
  await decidePendingVersions(server, partner, partner.id);
  return partner;
}

/** Uploads a new vehicle's files and returns the input that saves it. */
export async function prepareVehicle(
  server: LocalServer,
  partner: Caller,
  options: VehicleOptions,
): Promise<SaveVehicleInput> {
  const { documents: overrides = {}, ...detailOverrides } = options;
  const details: VehicleDetails = {
    category: "sedan",
    makeModel: "Maruti Dzire",
    year: 2023,
    seats: 4,
    ...detailOverrides,
  };
  const documents: DocumentInput[] = [];
  for (const kind of VEHICLE_DOCUMENT_KINDS) {
    if (overrides[kind] !== null)
      documents.push(await prepareDocument(server, partner, kind, overrides[kind]));
  }
  const photoKeys = [await uploadPhoto(partner, details)];
  return {
    requestId: randomUUID(),
    vehicleId: randomUUID(),
    baseRevision: 0,
    details,
    ac: true,
    photoKeys,
    documents,
  };
}

/** Resolves to the vehicle's id. */
export async function addVehicle(
  server: LocalServer,
  partner: Caller,
  options: VehicleOptions,
): Promise<string> {
  const input = await prepareVehicle(server, partner, options);
  await partner.call("saveVehicle", input);
  return input.vehicleId;
}

export async function addVerifiedVehicle(
  server: LocalServer,
  partner: Caller,
  options: VehicleOptions,
): Promise<string> {
  const vehicleId = await addVehicle(server, partner, options);
  await decidePendingVersions(server, partner, vehicleId);
  return vehicleId;
}
