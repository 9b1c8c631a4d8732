import { createAcceptedBooking, addConfirmedDriver, requestBooking } from "@/dev/seed/bookings";
import {
  addVehicle,
  decidePendingVersions,
  registerPartner,
  registerVerifiedPartner,
  sendDocument,
} from "@/dev/seed/listings";
import { createPhone, createPlate } from "../support/identifiers";
import { createSmallImage } from "../support/sample-files";
import { expect, test } from "./support/fixtures";
import { addFiles, fillDetails, openEditor } from "./support/listing-steps";
import {
  createBookablePartner,
  createPartnerWithVehicle,
  expireDocument,
  findRecords,
  REJECTION,
  startTrip,
} from "./support/scenarios";
import { enterEnd, enterStart } from "./support/trip-steps";

test("acceptance 1: a new number and the correct OTP open Profile setup", async ({ app, page }) => {
  await page.goto("/");
  await app.signInWithCode(createPhone());
  await expect(app.getHeading("Profile setup")).toBeVisible();
});

test("acceptance 2: a partner with no vehicles sees the empty state", async ({ app, server }) => {
  await app.openAs(await registerPartner(server, createPhone(), "solo"));
  await app.openTab("Vehicles");
  await expect(app.getHeading("Add your first vehicle")).toBeVisible();
});

test("acceptance 3: registration XX12 shows a format error and saves nothing", async ({
  app,
  server,
}) => {
  const partner = await openEditor(app);
  await fillDetails(app, "XX12");
  await app.tapButton("Save and continue");
  await expect(app.getText(/not a registration number format/)).toBeVisible();
  await expect(app.getField("Make and model")).toHaveValue("Maruti Dzire");
  expect(await findRecords(server, "vehicles", { partnerId: partner.id })).toEqual([]);
});

test("acceptance 4: a fare outside the market range is blocked and the range shown", async ({
  app,
  server,
}) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  await app.openAs(partner, `/vehicles/${vehicleId}/fares/one_way`);
  await app.fillFields({ "Rate per km (₹)": "20", "Minimum km": "130" });
  await app.tapButton("Save");
  await expect(app.getText("This is outside the market range.")).toBeVisible();
  await expect(app.getText("Market range: ₹10–₹16").first()).toBeVisible();
  expect(await findRecords(server, "serviceOffers", { vehicleId })).toEqual([]);
});

test("acceptance 5: toggles are disabled while the RC is under review", async ({ app, server }) => {
  const partner = await registerVerifiedPartner(server, createPhone(), "solo");
  const vehicleId = await addVehicle(server, partner, { regNumber: createPlate() });
  for (const kind of ["insurance", "fitness", "permit"])
    await decidePendingVersions(server, partner, vehicleId, { outcome: "approved" }, kind);
  await partner.call("saveOffer", {
    vehicleId,
    rates: { type: "one_way", perKmRate: 14, minKm: 130 },
  });
  await app.openAs(partner, `/vehicles/${vehicleId}/services`);
  await expect(app.getText("₹14 per km, at least 130 km")).toBeVisible();
  for (const service of ["Hourly rental", "One way", "Round trip"])
    await expect(app.getSwitch(service)).toBeDisabled();
});

test("acceptance 6: switching a service off keeps its accepted booking", async ({
  app,
  page,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  await createAcceptedBooking(server, partner, vehicleId, { service: "round_trip" });
  await app.openAs(partner, `/vehicles/${vehicleId}/services`);
  await expect(app.getSwitch("Round trip")).toBeChecked();
  await app.getSwitch("Round trip").click();
  await expect(app.getSwitch("Round trip")).not.toBeChecked();
  await expect
    .poll(() => findRecords(server, "serviceOffers", { vehicleId, enabled: false }))
    .toMatchObject([{ type: "round_trip" }]);
  await page.goto("/bookings");
  await expect(app.getTestId("booking-card")).toContainText("Round trip");
});

test("acceptance 7: a request expires after 15 minutes and loses Accept", async ({
  app,
  page,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  const bookingId = await requestBooking(server, vehicleId);
  // Its reply would set the app's clock back to the server's.
  await page.route("**/syncAccount", (route) => route.abort());
  await app.openAs(partner, "/requests");
  await expect(app.getButton("Accept")).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 15 * 60_000);
  await expect(app.getTestId("request-card")).toContainText("Expired");
  await expect(app.getButton("Accept")).toBeHidden();

  await server.ports.database.merge("bookings", bookingId, {
    respondBy: Date.now(),
    phaseEndsAt: Date.now(),
  });
  await server.runJob("expireRequests");
  await expect(app.getHeading("No requests now")).toBeVisible();
  expect(await server.ports.database.get("bookings", bookingId)).toMatchObject({
    status: "expired",
  });
});

test("acceptance 8: a two-day round trip of 400 km with tolls and tax bills ₹6,800", async ({
  app,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  const bookingId = await createAcceptedBooking(server, partner, vehicleId, {
    service: "round_trip",
    days: 2,
    quotedKm: 400,
  });
  await app.openAs(partner, `/bookings/${bookingId}`);
  await enterStart(app);
  await enterEnd(app, {
    "Odometer at end (km)": "1,400",
    "Tolls (₹)": "₹ 300",
    "Interstate tax (₹)": "500.00",
  });
  await expect(app.getTestId("bill-total")).toHaveText("₹6,800");
  await expect
    .poll(() => server.ports.database.get("bookings", bookingId))
    .toMatchObject({ finalAmount: 6800 });
});

test("acceptance 9: a fleet booking cannot start until a driver is assigned", async ({
  app,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "fleet");
  await addConfirmedDriver(server, partner, createPhone());
  await app.openAs(partner, `/bookings/${await createAcceptedBooking(server, partner, vehicleId)}`);
  await expect(app.getButton("Start trip")).toBeDisabled();
  await app.tapButton("Assign driver");
  await app.tapButton("Sample Driver");
  await expect(app.getButton("Start trip")).toBeEnabled();
});

test("acceptance 10: a trip ended offline is pending sync until the device reconnects", async ({
  app,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  const bookingId = await createAcceptedBooking(server, partner, vehicleId);
  await startTrip(partner, bookingId, 1000);
  await app.openAs(partner, `/bookings/${bookingId}`);
  await expect(app.getButton("End trip")).toBeVisible();

  await app.setOffline(true);
  await enterEnd(app);
  await expect(app.getText("Pending sync")).toBeVisible();
  expect(await server.ports.database.get("bookings", bookingId)).toMatchObject({
    status: "started",
  });

  await app.setOffline(false);
  await expect(app.getText("Pending sync")).toBeHidden();
  expect(await server.ports.database.get("bookings", bookingId)).toMatchObject({
    status: "completed",
    odoEnd: 1150,
  });
});

test("acceptance 11: reopening with expired insurance shows a suspension and a notification", async ({
  app,
  page,
  server,
}) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  await app.openAs(partner, "/vehicles");
  await expect(app.getTestId("vehicle-card")).toContainText("Verified");

  await expireDocument(server, vehicleId, "insurance");
  await page.reload();
  await expect(app.getTestId("vehicle-card")).toContainText("Suspended");
  await page.goto("/notifications");
  await app.getText(/^Insurance of .* expired on/).click();
  await expect(page).toHaveURL(`/documents/${vehicleId}/insurance`);
  await expect(app.getButton("Renew Insurance")).toBeVisible();
});

test("acceptance 12: a rejected licence shows its reason and returns to review", async ({
  app,
  server,
}) => {
  const partner = await registerPartner(server, createPhone(), "solo");
  await sendDocument(server, partner, partner.id, "licence");
  await decidePendingVersions(server, partner, partner.id, REJECTION);
  await app.openAs(partner, "/documents");
  await app.getText("Driving licence").click();
  await expect(app.getText(REJECTION.reason)).toBeVisible();

  await app.tapButton("Send Driving licence again");
  await expect(app.getField("Licence number")).toHaveValue("KA0120190004821");
  await addFiles(app, "Camera", await createSmallImage(), "Page 2");
  await app.tapButton("Send for review");
  await expect(app.getTestId("version").filter({ hasText: "Under review" })).toBeVisible();
});
