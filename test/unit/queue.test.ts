import * as fc from "fast-check";
import { listSendableItems } from "@/domain/queue";
import { assertProperty } from "./support/properties";

function createUpload(fileKey) {
  return { name: "upload", fileKey };
}

function createSave(vehicleId, photos = []) {
  return { name: "saveVehicle", input: { vehicleId }, draft: { fileKeys: { photos } } };
}

function createRenewal(ownerId) {
  return { name: "submitDocument", input: { ownerId }, draft: { fileKeys: {} } };
}

function createTripAction(bookingId) {
  return { name: "recordTripAction", input: { bookingId } };
}

function createItems(tasks) {
  return tasks.map((task, sequence) => ({ sequence, task, status: "waiting" }));
}

function listSendableIndexes(tasks, firstStatus = "waiting") {
  const items = createItems(tasks);
  items[0].status = firstStatus;
  return listSendableItems(items).map(({ sequence }) => sequence);
}

/** Sends one sendable item at a time, picked by `choices`. Returns the items in the order sent. */
function drainQueue(tasks, choices) {
  const items = new Set(createItems(tasks));
  const sentItems = [];
  for (const choice of choices) {
    const sendableItems = listSendableItems([...items]);
    if (sendableItems.length === 0) break;
    sentItems.push(sendableItems[choice % sendableItems.length]);
    items.delete(sentItems.at(-1));
  }
  return sentItems;
}

const FILE_KEYS = ["a.jpg", "b.jpg", "c.jpg"];
const vehicleIds = fc.constantFrom("vehicle-1", "vehicle-2");
const anyTasks = fc.array(
  fc.oneof(
    fc.constantFrom(...FILE_KEYS).map(createUpload),
    fc.tuple(vehicleIds, fc.subarray(FILE_KEYS)).map((args) => createSave(...args)),
    vehicleIds.map(createRenewal),
    fc.constantFrom("booking-1", "booking-2").map(createTripAction),
  ),
  { maxLength: 15, size: "max" },
);
const anyChoices = fc.infiniteStream(fc.nat());

test("every task is sent, whichever sendable one goes first", () => {
  assertProperty(
    anyTasks,
    anyChoices,
    (tasks, choices) => drainQueue(tasks, choices).length === tasks.length,
  );
});

test.each(["vehicle-1", "booking-1"])("the calls for %s are sent in the order queued", (id) => {
  assertProperty(anyTasks, anyChoices, (tasks, choices) => {
    const sequences = drainQueue(tasks, choices)
      .filter(({ task }) => Object.values(task.input ?? {}).includes(id))
      .map(({ sequence }) => sequence);
    expect(sequences).toEqual(sequences.toSorted((left, right) => left - right));
  });
});

test.each(["a.jpg", "a-thumbnail.jpg"])(
  "only the save that uses %s waits for its upload",
  (fileKey) => {
    const tasks = [
      createUpload(fileKey),
      createSave("vehicle-1", ["a.jpg"]),
      createSave("vehicle-2"),
    ];
    expect(listSendableIndexes(tasks)).toEqual([0, 2]);
  },
);

test("a refused trip action blocks only the later actions of its trip", () => {
  const tasks = ["booking-1", "booking-1", "booking-2"].map(createTripAction);
  expect(listSendableIndexes(tasks, "refused")).toEqual([2]);
});

test("a refused edit does not block the vehicle's renewal", () => {
  expect(
    listSendableIndexes([createSave("vehicle-1"), createRenewal("vehicle-1")], "refused"),
  ).toEqual([1]);
});
