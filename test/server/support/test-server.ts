import { deleteApp, getApp } from "firebase-admin/app";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { DAY_MS } from "@/constants/time";
import { LocalServer } from "@/dev/emulator/local-server";
import { createEmulatorPorts } from "@/dev/emulator/server-ports";
import * as sampleImages from "@/dev/seed/sample-images";
import { getTimeInIndia } from "@/domain/calendar";
import * as log from "@/functions/core/log";

export const START_TIME = Date.parse("2027-03-01T10:00:00+05:30");
export const JPEG_HEADER = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

// The server reads only a file's header, and rendering the sample images would double the run time.
jest.spyOn(sampleImages, "drawPage").mockResolvedValue(JPEG_HEADER);
jest.spyOn(sampleImages, "drawVehicle").mockResolvedValue(JPEG_HEADER);

export const logFailureSpy = jest.spyOn(log, "logFailure").mockImplementation(() => {});
const servers = [];

/** Returns and clears the logged failures. A test fails if it leaves any. */
export function takeLoggedFailures() {
  const failures = logFailureSpy.mock.calls.map(([message, error]) => `${message}: ${error}`);
  logFailureSpy.mockClear();
  return failures;
}

afterEach(() => expect(takeLoggedFailures()).toEqual([]));

afterAll(async () => {
  for (const { ports, projectId } of servers) {
    await ports.firestore.terminate();
    await deleteApp(getApp(projectId));
  }
});

/** A server with an empty database of its own, a stopped clock and an in-memory SMS gateway. */
export class TestServer extends LocalServer {
  constructor(projectId = `demo-${randomUUID().slice(0, 18)}`) {
    super(createEmulatorPorts(projectId));
    this.projectId = projectId;
    this.fixedNow = START_TIME;
    this.sentSms = [];
    this.ports.sms = {
      send: jest.fn(async (phone, message) => void this.sentSms.push({ phone, ...message })),
    };
    servers.push(this);
  }

  advanceClock(durationMs) {
    this.fixedNow += durationMs;
  }

  setClock(daysFromToday, hour) {
    this.fixedNow = getTimeInIndia(this.getDay(daysFromToday), hour);
  }

  /** Advances the clock and runs the document expiry job once. */
  async advanceDays(dayCount) {
    this.advanceClock(dayCount * DAY_MS);
    await this.runJob("expireDocuments");
  }

  async callAsStaff(name, input) {
    return (await this.getStaff()).call(name, input);
  }

  getRecord(collection, key) {
    return this.ports.database.get(collection, key);
  }

  mergeRecord(collection, key, fields) {
    return this.ports.database.merge(collection, key, fields);
  }

  async listRecords(collection, equals = {}) {
    let query = this.ports.firestore.collection(collection);
    for (const [field, value] of Object.entries(equals)) query = query.where(field, "==", value);
    return (await query.get()).docs.map((snapshot) => snapshot.data());
  }

  listNotifications(recipient, code) {
    return this.listRecords("notifications", { recipientId: recipient.id, code });
  }

  /** Sends what is due in the outbox, and returns every message of `template` sent so far. */
  async flushSms(template) {
    await this.runJob("retrySms");
    return this.sentSms.filter((message) => message.template === template);
  }

  /** Returns every record, keyed by its path. */
  async exportRecords() {
    const collections = await this.ports.firestore.listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    return Object.fromEntries(
      snapshots.flatMap(({ docs }) => docs.map((record) => [record.ref.path, record.data()])),
    );
  }

  /** Writes records by path, and deletes each path whose value is undefined. */
  async importRecords(recordsByPath) {
    const { firestore } = this.ports;
    const batch = firestore.batch();
    for (const [path, record] of Object.entries(recordsByPath)) {
      if (record) batch.set(firestore.doc(path), record);
      else batch.delete(firestore.doc(path));
    }
    await batch.commit();
  }

  /** Restores the result of an earlier `exportRecords`, and resolves to the paths that differed. */
  async restoreRecords(earlierRecords) {
    const records = await this.exportRecords();
    const paths = Object.keys({ ...earlierRecords, ...records }).filter(
      (path) => !isDeepStrictEqual(records[path], earlierRecords[path]),
    );
    await this.importRecords(Object.fromEntries(paths.map((path) => [path, earlierRecords[path]])));
    return paths;
  }
}
