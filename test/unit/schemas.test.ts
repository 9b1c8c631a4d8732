import * as fc from "fast-check";
import * as v from "valibot";
import { formatDayInput } from "@/domain/calendar";
import { createFareFormValues } from "@/domain/offers";
import { profileSchema } from "@/domain/schemas/account";
import { createDocumentFormSchema, documentSchema } from "@/domain/schemas/document";
import { decodeMessage, fileKeySchema, nameSchema, textSchema } from "@/domain/schemas/fields";
import { ratesSchema } from "@/domain/schemas/rates";
import { tripActionSchema, tripEndFormSchema } from "@/domain/schemas/trip";
import { createVehicleDetailsSchema, seatsSchema } from "@/domain/schemas/vehicle";
import {
  anyRates,
  assertProperty,
  generateDay,
  generateRupees,
  plateParts,
  TODAY,
} from "./support/properties";

const documentFormSchema = createDocumentFormSchema(TODAY);
const anyName = fc.string({ unit: "grapheme", maxLength: 20 }).map((text) => ` र${text}`);

const DOCUMENT_NUMBERS = {
  rc: "",
  insurance: "og-27/1801 4821",
  fitness: "",
  permit: "ka/cc/77",
  aadhaar: "9999 2468 1353",
  licence: "ka01 20190004821",
  pan: "zzzpq4821k",
  gst: "29zzzpq4821k1zo",
};
const DOCUMENT_FORM = {
  id: "version-1",
  kind: "permit",
  number: "77",
  validityBasis: "printed",
  validFrom: "",
  printedExpiryDate: "31/03/2028",
  authorisationExpiryDate: "",
  permitKind: "contract_carriage",
  pageKeys: ["page.jpg"],
};
const TRIP_END_FORM = {
  odoStart: "1,000",
  odoEnd: "1400",
  tolls: "",
  interstateTax: "",
  hours: "2",
  minutes: "0",
};

function listErrorCodes(schema, input) {
  const { issues = [] } = v.safeParse(schema, input, { abortPipeEarly: true });
  return issues.map(({ message }) => decodeMessage(message).code);
}

/** Parses `input` as a form does, then its JSON as a function does. */
function expectStableOutput(formSchema, input, functionSchema = formSchema) {
  const output = v.parse(formSchema, input);
  expect(v.parse(functionSchema, JSON.parse(JSON.stringify(output)))).toEqual(output);
}

describe("a function accepts a form's output unchanged", () => {
  test("profile", () => {
    assertProperty(fc.constantFrom("solo", "fleet"), anyName, (type, name) =>
      expectStableOutput(profileSchema, {
        type,
        name,
        businessName: name,
        city: name,
        state: "KA",
        language: "hi",
      }),
    );
  });

  test("vehicle details", () => {
    assertProperty(
      plateParts,
      anyName,
      fc.integer({ min: 1, max: 99 }),
      (parts, makeModel, seats) =>
        expectStableOutput(createVehicleDetailsSchema(TODAY), {
          regNumber: Object.values(parts).join(" "),
          category: "tempo",
          makeModel,
          year: "२०२२",
          seats: `${seats}+1`,
        }),
    );
  });

  test("rates", () => {
    assertProperty(anyRates, (rates) =>
      expectStableOutput(ratesSchema, createFareFormValues(rates.type, rates)),
    );
  });

  test("document", () => {
    assertProperty(
      fc.constantFrom(...Object.entries(DOCUMENT_NUMBERS)),
      generateDay(0, 9000),
      ([kind, number], day) => {
        const form = { ...DOCUMENT_FORM, kind, number, printedExpiryDate: formatDayInput(day) };
        expectStableOutput(documentFormSchema, form, documentSchema);
      },
    );
  });

  test("trip end", () => {
    assertProperty(generateRupees(100_000), (tolls) => {
      const { hours, minutes, ...values } = v.parse(tripEndFormSchema, {
        ...TRIP_END_FORM,
        tolls: `₹ ${tolls}`,
      });
      const action = {
        ...values,
        type: "end",
        tappedAt: 0,
        correctedMinutes: hours * 60 + minutes,
      };
      expect(v.parse(tripActionSchema, action)).toEqual({ ...action, tolls });
    });
  });
});

describe("text", () => {
  test("a name may have 120 characters", () => {
    expect(listErrorCodes(nameSchema, "र".repeat(120))).toEqual([]);
  });

  // NFC turns U+095B into two characters.
  test.each([
    ["name", nameSchema, "\u095b".repeat(120)],
    ["free text", textSchema, "\u095b".repeat(2000)],
    ["document number", documentFormSchema, { ...DOCUMENT_FORM, number: "\u095b".repeat(120) }],
  ])(
    "a %s that normalisation lengthens past its limit is refused by the form",
    (_, schema, input) => {
      expect(listErrorCodes(schema, input)).toEqual(["too_long"]);
    },
  );

  test("a name of invisible characters is empty", () => {
    expect(listErrorCodes(nameSchema, "\u200b \u200d")).toEqual(["empty"]);
  });

  test("a name keeps its zero-width joiner", () => {
    expect(v.parse(nameSchema, " दर्\u200dया  सिंह ")).toBe("दर्\u200dया सिंह");
  });
});

describe("a document form", () => {
  test.each([
    ["date_passed", { printedExpiryDate: "09/03/2027" }],
    ["starts_after_expiry", { validFrom: "01/01/2028", authorisationExpiryDate: "31/12/2027" }],
    ["pages_missing", { pageKeys: [] }],
    ["too_many", { pageKeys: Array.from({ length: 7 }, (_, index) => `${index}.jpg`) }],
    ["pdf_with_pages", { pageKeys: ["a.pdf", "b.jpg"] }],
    ["not_chosen", { permitKind: null }],
    ["invalid", { validityBasis: "as_per_fitness" }],
  ])("reports %s", (code, fields) => {
    expect(listErrorCodes(documentFormSchema, { ...DOCUMENT_FORM, ...fields })).toEqual([code]);
  });

  test("outputs only the last 4 digits of an Aadhaar number", () => {
    const form = { ...DOCUMENT_FORM, kind: "aadhaar", number: DOCUMENT_NUMBERS.aadhaar };
    expect(v.parse(documentFormSchema, form).number).toBe("1353");
  });

  test("drops the number, dates and pages of an exemption claim", () => {
    const output = v.parse(documentFormSchema, {
      ...DOCUMENT_FORM,
      validityBasis: "permit_exempt",
    });
    expect(output).toMatchObject({ number: "", printedExpiryDate: null, pageKeys: [] });
  });
});

test.each(["12", "12+1", "12 + D"])("'%s' is 12 passenger seats", (text) => {
  expect(v.parse(seatsSchema, text)).toBe(12);
});

test("an end reading below the start is refused", () => {
  expect(listErrorCodes(tripEndFormSchema, { ...TRIP_END_FORM, odoEnd: "999" })).toEqual([
    "odometer_backwards",
  ]);
});

test("a file key cannot be a path", () => {
  expect(v.is(fileKeySchema, "../page.jpg")).toBe(false);
});
