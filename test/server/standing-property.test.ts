import * as fc from "fast-check";
import { addVehicle, prepareDocument } from "@/dev/seed/listings";
import { expectConsistentRecords } from "./support/consistency";
import { getOutcome } from "./support/outcomes";
import {
  APPROVAL,
  decideDocument,
  REJECTION,
  REVOCATION,
  setUpVerifiedVehicle,
} from "./support/scenarios";
import { StandingModel } from "./support/standing-model";

// For a longer search, set PROPERTY_SEED and PROPERTY_RUNS.
const SEED = Number(process.env.PROPERTY_SEED ?? 20270301);
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 6);
const STEP_COUNT = 30;
const TIMEOUT_PER_RUN_MS = 15_000;
const DECISIONS = { approved: APPROVAL, rejected: REJECTION, revoked: REVOCATION };

const uploadStep = fc.record({
  type: fc.constant("upload"),
  vehicleIndex: fc.nat(1),
  kind: fc.constantFrom(
    "rc",
    "insurance",
    "insurance",
    "fitness",
    "permit",
    "permit",
    "licence",
    "pan",
  ),
  startOffset: fc.option(fc.integer({ min: -5, max: 20 }), { freq: 2 }),
  durationDays: fc.constantFrom(0, 6, 7, 8, 30, 31, 60, 200),
  isAsPerFitness: fc.boolean(),
  isApprovedAtOnce: fc.boolean(),
});
const decisionStep = fc.record({
  type: fc.constant("decide"),
  outcome: fc.constantFrom("approved", "approved", "approved", "approved", "rejected", "revoked"),
  versionIndex: fc.nat(100),
});
const waitStep = fc.record({
  type: fc.constant("wait"),
  dayCount: fc.constantFrom(1, 1, 2, 6, 7, 23),
});
const steps = fc.array(
  fc.oneof(
    { arbitrary: uploadStep, weight: 3 },
    { arbitrary: decisionStep, weight: 3 },
    { arbitrary: waitStep, weight: 2 },
  ),
  { minLength: STEP_COUNT, maxLength: STEP_COUNT },
);

let server, partner, vehicleIds;

beforeAll(async () => {
  const documents = { insurance: { printedExpiryDate: "2027-04-05" } };
  const scenario = await setUpVerifiedVehicle({ licenceDays: 45, documents });
  ({ server, partner } = scenario);
  const draftId = await addVehicle(server, partner, {
    regNumber: "KA01AB0002",
    documents: { ...documents, permit: null },
  });
  vehicleIds = [scenario.vehicleId, draftId];
});

async function decideVersion(model, version, outcome) {
  const result = await getOutcome(decideDocument(server, version.id, DECISIONS[outcome]));
  expect(result).toBe(model.decideVersion(version, outcome));
}

async function uploadVersion(model, step) {
  const { kind, startOffset, durationDays } = step;
  const isAsPerFitness = kind === "rc" && step.isAsPerFitness;
  const hasDates = kind !== "pan" && !isAsPerFitness;
  const validFrom = hasDates && startOffset !== null ? server.getDay(startOffset) : null;
  const expiryDate = hasDates ? server.getDay(Math.max(0, startOffset) + durationDays) : null;
  const ownerId = ["licence", "pan"].includes(kind) ? partner.id : vehicleIds[step.vehicleIndex];
  const document = await prepareDocument(server, partner, kind, {
    validityBasis: isAsPerFitness ? "as_per_fitness" : "printed",
    validFrom,
    printedExpiryDate: expiryDate,
  });
  await partner.call("submitDocument", { ownerId, document });
  const version = model.addVersion({ id: document.id, ownerId, kind, validFrom, expiryDate });
  if (step.isApprovedAtOnce) await decideVersion(model, version, "approved");
}

async function runStep(model, step) {
  if (step.type === "upload") return uploadVersion(model, step);
  if (step.type === "wait") {
    await server.advanceDays(step.dayCount);
    return model.setToday(server.getDay(0));
  }
  const requiredState = step.outcome === "revoked" ? "approved" : "waiting";
  const candidates = model.versions.filter(({ state }) => state === requiredState);
  const version = candidates[step.versionIndex % candidates.length];
  if (version) await decideVersion(model, version, step.outcome);
}

/** Lists the notices that are not in `initialRecords`, in the notation of `StandingModel`. */
async function listNewNotices(initialRecords, codes) {
  return (await server.listRecords("notifications"))
    .filter(({ id, code }) => codes.includes(code) && !initialRecords[`notifications/${id}`])
    .map(({ code, refId, params }) => [code, refId, params.kind, params.date].join(" ").trim())
    .sort();
}

test(
  "random uploads, decisions and days keep statuses, notices and counts right",
  async () => {
    const initialRecords = await server.exportRecords();
    const initialVersions = await server.listRecords("documents");
    const initialTime = server.getNow();
    const seenTransitions = new Set();

    const property = fc.asyncProperty(steps, async (generatedSteps) => {
      await server.restoreRecords(initialRecords);
      server.fixedNow = initialTime;
      const model = new StandingModel(partner.id, vehicleIds, initialVersions, server.getDay(0));

      for (const step of generatedSteps) {
        const previousStatuses = { ...model.statuses };
        await runStep(model, step);
        for (const { id, status } of await server.ports.database.getAll("vehicles", vehicleIds)) {
          expect(status).toBe(model.statuses[id]);
          seenTransitions.add(`${previousStatuses[id]} > ${status}`);
        }
      }

      const modelledCodes = [
        "early_warning",
        "final_warning",
        "vehicle_verified",
        "vehicle_suspended",
      ];
      expect(await listNewNotices(initialRecords, modelledCodes)).toEqual(model.notices.sort());
      const lapses = await listNewNotices(initialRecords, ["document_expired", "licence_expired"]);
      expect(lapses).toEqual([...new Set(lapses)]);
      await expectConsistentRecords(server);
    });
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });

    expect([...seenTransitions]).toEqual(
      expect.arrayContaining([
        "draft > under_review",
        "under_review > verified",
        "verified > suspended",
        "suspended > verified",
      ]),
    );
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
