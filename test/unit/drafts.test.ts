import { BLANK_DOCUMENT_VALUES, createDocumentDraft, setFileKeys } from "@/domain/drafts";
import {
  createNewVehicleDraft,
  createVehicleEditDraft,
  parseVehicleDraft,
} from "@/domain/vehicle-draft";
import { TODAY } from "./support/properties";

describe("a document draft", () => {
  const subject = { type: "document", ownerId: "vehicle-1", ownerLabel: "", kind: "insurance" };
  const version = {
    id: "version-1",
    kind: "insurance",
    number: "POLICY-1",
    validityBasis: "printed",
    validFrom: null,
    printedExpiryDate: "2027-03-31",
    expiryDate: "2027-03-31",
    authorisationExpiryDate: null,
    permitKind: null,
    pageKeys: ["page.jpg"],
  };

  test("for a renewal keeps the number, but not the dates or pages", () => {
    const draft = createDocumentDraft(subject, { ...version, status: "approved" }, TODAY);
    expect(draft.forms.insurance).toEqual({ ...BLANK_DOCUMENT_VALUES, number: "POLICY-1" });
    expect(draft.fileKeys).toEqual({});
  });

  test("after a rejection keeps the dates and pages too", () => {
    expect(createDocumentDraft(subject, { ...version, status: "rejected" }, TODAY)).toMatchObject({
      forms: { insurance: { number: "POLICY-1", printedExpiryDate: "31/03/2027" } },
      fileKeys: { insurance: ["page.jpg"] },
    });
  });
});

describe("a vehicle draft", () => {
  const details = {
    regNumber: "KA01AB1234",
    category: "sedan",
    makeModel: "Dzire",
    year: 2022,
    seats: 4,
  };
  const vehicle = {
    ...details,
    id: "vehicle-1",
    ac: true,
    photoKeys: ["a.jpg"],
    revision: 1,
    pendingDetails: null,
  };
  const draft = createVehicleEditDraft(vehicle);

  test("parses back to the vehicle that it was made from", () => {
    expect(parseVehicleDraft(draft, TODAY)).toEqual({
      details,
      ac: true,
      photoKeys: ["a.jpg"],
      documents: [],
    });
  });

  test("without photos names that step", () => {
    expect(parseVehicleDraft(setFileKeys(draft, "photos", []), TODAY)).toEqual({
      invalidStep: "photos",
    });
  });

  test("with an exemption claim and no RC names the RC step", () => {
    const permit = { ...BLANK_DOCUMENT_VALUES, validityBasis: "permit_exempt" };
    expect(parseVehicleDraft({ ...draft, forms: { ...draft.forms, permit } }, TODAY)).toEqual({
      invalidStep: "rc",
    });
  });

  test("with a partly entered document names that step", () => {
    expect(parseVehicleDraft(setFileKeys(draft, "permit", ["page.jpg"]), TODAY)).toEqual({
      invalidStep: "permit",
    });
  });

  test("copies a template without its plate and year", () => {
    expect(createNewVehicleDraft("vehicle-2", vehicle).forms.vehicle).toEqual({
      ...details,
      regNumber: "",
      year: "",
      seats: "4",
      ac: true,
    });
  });
});
