import * as fc from "fast-check";
import { getTimeInIndia } from "@/domain/calendar";
import { getNextDigestDay, planExpiryAlerts } from "@/domain/expiry-alerts";
import { assertProperty, generateDay, TODAY } from "./support/properties";

const NOW = getTimeInIndia(TODAY, 12);

function createDocument(lastDay) {
  return { state: { lastDay, followsFitness: false } };
}

function listAlertTimes(documents) {
  return planExpiryAlerts(documents, NOW).map(({ at }) => new Date(at).toISOString());
}

test("a document has alerts at 09:00 in India 30 and 7 days before its last day, and the day after", () => {
  expect(listAlertTimes([createDocument("2027-05-31")])).toEqual([
    "2027-05-01T03:30:00.000Z",
    "2027-05-24T03:30:00.000Z",
    "2027-06-01T03:30:00.000Z",
  ]);
});

test("an alert whose time has passed is left out", () => {
  expect(listAlertTimes([createDocument("2027-03-17")])).toEqual(["2027-03-18T03:30:00.000Z"]);
});

test("an RC that follows the fitness certificate has no alert", () => {
  expect(listAlertTimes([{ state: { lastDay: "2027-05-31", followsFitness: true } }])).toEqual([]);
});

test("documents that are due on one day share an alert", () => {
  const documents = [createDocument("2027-05-31"), createDocument("2027-05-31")];
  expect(planExpiryAlerts(documents, NOW).map((alert) => alert.documents.length)).toEqual([
    2, 2, 2,
  ]);
});

test("a plan holds the 60 nearest of its documents' alert times, each once", () => {
  const anyDocuments = fc.array(generateDay(-40, 400).map(createDocument), {
    maxLength: 50,
    size: "max",
  });
  assertProperty(anyDocuments, (documents) => {
    const allTimes = new Set(documents.flatMap((document) => listAlertTimes([document])));
    expect(listAlertTimes(documents)).toEqual([...allTimes].sort().slice(0, 60));
  });
});

test("the next digest moves to tomorrow at 09:00", () => {
  const digestTime = getTimeInIndia(TODAY, 9);
  expect([digestTime - 1, digestTime].map(getNextDigestDay)).toEqual([TODAY, "2027-03-11"]);
});
