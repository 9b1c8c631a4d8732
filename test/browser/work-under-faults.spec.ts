import { DAY_MS, MINUTE_MS } from "@/constants/time";
import { createAcceptedBooking, requestBooking } from "@/dev/seed/bookings";
import { registerPartner } from "@/dev/seed/listings";
import { createPhone, createPlate } from "../support/identifiers";
import { createPdf, createSmallImage } from "../support/sample-files";
import { expect, test } from "./support/fixtures";
import { addFiles, fillDetails, fillListing, openEditor } from "./support/listing-steps";
import { blockServers, dropEachCallTwice, unblockServers } from "./support/network-faults";
import { createBookablePartner, createPartnerWithVehicle, findRecords } from "./support/scenarios";
import { checkScreen } from "./support/screen-checks";
import { enterEnd, enterPayment, enterStart } from "./support/trip-steps";

const TRIP_STEPS = [enterStart, enterEnd, enterPayment];

async function expectOneWholeListing(app, { id: partnerId }) {
  await app.waitUntilSynced();
  expect(await findRecords(app.server, "vehicles", { partnerId })).toMatchObject([
    { revision: 1, status: "under_review" },
  ]);
  expect(await findRecords(app.server, "documents", { partnerId })).toHaveLength(4);
  const files = await findRecords(app.server, "files", { partnerId });
  expect(files.map(({ missingChunkIndexes, eraseOn }) => [missingChunkIndexes, eraseOn])).toEqual(
    Array(6).fill([[], null]),
  );
}

async function openBooking(app) {
  const { partner, vehicleId } = await createBookablePartner(app.server, "solo");
  const bookingId = await createAcceptedBooking(app.server, partner, vehicleId);
  await app.openAs(partner, `/bookings/${bookingId}`);
  await expect(app.getButton("Start trip")).toBeEnabled();
  return bookingId;
}

async function expectOnePaidTrip(app, bookingId) {
  await app.waitUntilSynced();
  const booking = await app.server.ports.database.get("bookings", bookingId);
  expect(booking).toMatchObject({
    status: "completed",
    finalAmount: 2100,
    paymentMethod: "cash",
    duplicateActions: [],
  });
  expect(
    await findRecords(app.server, "notifications", { refId: bookingId, kind: "payment" }),
  ).toHaveLength(1);
}

test("a draft returns at its step, with its text and photo, after a restart", async ({
  app,
  page,
}) => {
  await openEditor(app);
  await fillDetails(app, "ka 1 ab 23");
  await app.tapButton("Save and continue");
  await addFiles(app, "Camera", await createSmallImage(), "Photo 1");
  await page.goto("/vehicles");
  await app.tapButton("Continue");
  await expect(app.getText("Photo 1")).toBeVisible();
  await app.tapButton("Back");
  await expect(app.getField("Registration number")).toHaveValue("ka 1 ab 23");
});

test("a listing made offline survives a restart and goes once, whole", async ({ app, page }) => {
  const partner = await openEditor(app);
  await app.setOffline(true);
  await fillListing(app, createPlate());
  await app.tapButton("Save vehicle");
  await expect(app.getButton("5 files left to upload")).toBeVisible();
  await expect(app.getText("Pending sync")).toBeVisible();

  await blockServers(page);
  await app.setOffline(false);
  await page.reload();
  await expect(app.getText("Pending sync")).toBeVisible();
  await unblockServers(page);
  await expectOneWholeListing(app, partner);
});

test("a listing survives a dropped request and a dropped reply at every call", async ({
  app,
  page,
}) => {
  const partner = await openEditor(app);
  await dropEachCallTwice(page, ["uploadFileChunk", "saveVehicle"]);
  await fillListing(app, createPlate(), { insurancePdf: await createPdf(1000) });
  await app.tapButton("Save vehicle");
  await expect(app.getText("Pending sync")).toBeVisible();
  await expectOneWholeListing(app, partner);
});

test("a trip survives a dropped request and a dropped reply at every step", async ({
  app,
  page,
}) => {
  const bookingId = await openBooking(app);
  await dropEachCallTwice(page, ["recordTripAction"]);
  for (const enterStep of TRIP_STEPS) await enterStep(app);
  await expectOnePaidTrip(app, bookingId);
});

test("a trip survives a restart without a server after every step", async ({ app, page }) => {
  const bookingId = await openBooking(app);
  await blockServers(page);
  for (const enterStep of TRIP_STEPS) {
    await enterStep(app);
    await page.reload();
    await expect(app.getText("Pending sync")).toBeVisible();
  }
  await unblockServers(page);
  await expectOnePaidTrip(app, bookingId);
});

test("a trip driven offline is recorded and flagged although it was cancelled meanwhile", async ({
  app,
  page,
  server,
}) => {
  const bookingId = await openBooking(app);
  await app.setOffline(true);
  for (const enterStep of TRIP_STEPS) await enterStep(app);
  await (
    await server.getStaff()
  ).call("cancelBookingRequest", { bookingId, reason: "Plans changed" });
  await app.setOffline(false);
  await expectOnePaidTrip(app, bookingId);
  await expect(app.getText("The booking had been cancelled.")).toBeVisible();
  await checkScreen(page, "en-trip-flagged");
});

test("a page that was opened once stays viewable without a server", async ({
  app,
  page,
  server,
}) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  const image = page.getByRole("img", { name: "Page 1" });
  await app.openAs(partner, `/documents/${vehicleId}/rc`);
  await app.tapButton("Page 1");
  await expect(image).toBeVisible();
  await blockServers(page);
  await page.reload();
  await expect(app.getText("You are offline. Showing saved data.")).toBeVisible();
  await app.tapButton("Page 1");
  await expect(image).toHaveJSProperty("naturalWidth", 600);
});

test("a second account on the phone sees none of the first one's drafts, which wait for its return", async ({
  app,
  page,
  server,
}) => {
  const first = await openEditor(app);
  const second = await registerPartner(server, createPhone(), "solo");
  await fillDetails(app, "ka 1 ab 23");

  async function switchAccount({ phone }) {
    await page.goto("/settings");
    await app.tapButton("Sign out");
    await app.tapButton("Sign out");
    await app.signInWithCode(phone);
    await app.openTab("Vehicles");
  }

  await switchAccount(second);
  await expect(app.getHeading("Add your first vehicle")).toBeVisible();
  expect(
    Object.keys(await app.readStorage()).filter((key) => key.includes(`${first.id}/lists`)),
  ).toEqual([]);
  await switchAccount(first);
  await expect(app.getTestId("vehicle-draft")).toContainText("KA 01 AB 0023");
});

test("a phone whose clock is a day fast can accept and start, at the right time", async ({
  app,
  page,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  const bookingId = await requestBooking(server, vehicleId);
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await app.openAs(partner, "/requests");
  await app.tapButton("Accept");
  await enterStart(app);
  await app.waitUntilSynced();
  const booking = await server.ports.database.get("bookings", bookingId);
  expect(booking).toMatchObject({ status: "started", conflicts: [] });
  expect(booking.startedAt).toBeGreaterThan(booking.createdAt - MINUTE_MS);
  expect(booking.startedAt).toBeLessThan(booking.startAt);
});

test("with full storage, an action is refused with the cause and its input stays", async ({
  app,
  page,
}) => {
  await openBooking(app);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, "x".repeat(size));
      } catch {}
    }
  });
  await app.tapButton("Start trip");
  await app.fillFields({ "Odometer at start (km)": "1000" });
  await app.tapButton("Start trip");
  await expect(app.getText(/storage is full/)).toBeVisible();
  await expect(app.getField("Odometer at start (km)")).toHaveValue("1000");
  await checkScreen(page, "en-storage-full");
});

test("a damaged draft is reported, and the others still open", async ({ app, page }) => {
  const partner = await openEditor(app);
  await fillDetails(app, "ka 1 ab 23");
  await app.writeStorage(`peela/${partner.id}/drafts/damaged`, '{"version":1,"val');
  await page.goto("/vehicles");
  await expect(app.getText("1 saved item could not be read")).toBeVisible();
  await expect(app.getTestId("vehicle-draft")).toContainText("KA 01 AB 0023");
  await checkScreen(page, "en-damaged-draft");
});

test("a trip that was ended online can be found and paid after a restart without a server", async ({
  app,
  page,
}) => {
  await openBooking(app);
  await enterStart(app);
  await enterEnd(app);
  await app.waitUntilSynced();
  await blockServers(page);
  await page.goto("/bookings");
  await app.chooseOption("Past");
  await app.getTestId("booking-card").click();
  await expect(app.getButton("Payment received")).toBeVisible();
});
