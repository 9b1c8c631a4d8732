import { randomUUID } from "node:crypto";
import { DAY_MS } from "@/constants/time";
import { PERMISSION_KEY } from "@/dev/adapters/push-service";
import { createAcceptedBooking, addConfirmedDriver, requestBooking } from "@/dev/seed/bookings";
import { addVerifiedVehicle } from "@/dev/seed/listings";
import { createPhone, createPlate } from "../support/identifiers";
import { expect, test } from "./support/fixtures";
import { createBookablePartner, findRecords, formatShownDay, startTrip } from "./support/scenarios";
import { checkScreen } from "./support/screen-checks";
import { enterStart } from "./support/trip-steps";

test("an empty fare form starts from the last fares, and saving lets the service be switched on", async ({
  app,
  server,
}) => {
  const { partner } = await createBookablePartner(server, "solo");
  const vehicleId = await addVerifiedVehicle(server, partner, { regNumber: createPlate() });
  await app.openAs(partner, `/vehicles/${vehicleId}`);
  await app.tapButton("Set fares");
  await app.getTestId("service-hourly").getByRole("button").click();
  await expect(app.getField("Package fare (₹)")).toHaveValue("1800");
  await app.fillFields({ "Package fare (₹)": "1,950" });
  await app.tapButton("Save");
  await app.getSwitch("Hourly rental").click();
  await expect
    .poll(() => findRecords(server, "serviceOffers", { vehicleId }))
    .toMatchObject([{ packageFare: 1950, enabled: true }]);
});

test("a request arrives live, with its distance, although notifications are denied", async ({
  app,
  page,
  context,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 13.2, longitude: 77.71 });
  await app.openAs(partner);
  await app.writeStorage(PERMISSION_KEY, "denied");
  await page.reload();
  await expect(app.getButton("Open phone settings")).toBeVisible();
  await requestBooking(server, vehicleId);
  await app.tapButton("1 Pending requests");
  await expect(app.getText(/^1[45]:\d\d left to answer$/)).toBeVisible();
  await expect(app.getText(/^Pickup is about (29|30) km away$/)).toBeVisible();
});

test("Accept and Decline fail offline, and the typed reason is sent after reconnecting", async ({
  app,
  page,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  const bookingId = await requestBooking(server, vehicleId);
  const offlineErrors = app.getText(/^This needs a connection/);
  await app.openAs(partner, "/requests");
  await expect(app.getButton("Accept")).toBeVisible();
  await app.setOffline(true);
  await app.tapButton("Accept");
  await expect(offlineErrors).toHaveCount(1);
  await app.tapButton("Decline");
  await app.chooseOption("Pickup is too far");
  await app.tapButton("Decline");
  await expect(offlineErrors).toHaveCount(2);
  await checkScreen(page, "en-decline-offline");
  await app.setOffline(false);
  await expect(app.getText("You are offline. Showing saved data.")).toBeHidden();
  await app.tapButton("Decline");
  await expect
    .poll(() => server.ports.database.get("bookings", bookingId))
    .toMatchObject({ status: "declined", reason: "Pickup is too far" });
});

test("a document that lapses before a trip warns at Accept, and then names the rupees at risk", async ({
  app,
  page,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo", {
    permit: { printedExpiryDate: server.getDay(3) },
  });
  await requestBooking(server, vehicleId, { startAt: Date.now() + 5 * DAY_MS });
  await app.openAs(partner, "/requests");
  await expect(
    app.getText(
      `Permit is valid only until ${formatShownDay(server, 3)}, before this trip's last day.`,
    ),
  ).toBeVisible();
  await app.tapButton("Accept");
  await expect(app.getText("Confirmed")).toBeVisible();
  await page.goto("/");
  await expect(app.getText("1 booking worth ₹2,100 is at risk.")).toBeVisible();
});

test("a customer's cancellation arrives live", async ({ app, server }) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  const bookingId = await createAcceptedBooking(server, partner, vehicleId);
  await app.openAs(partner, `/bookings/${bookingId}`);
  await expect(app.getButton("Start trip")).toBeVisible();
  await (
    await server.getStaff()
  ).call("cancelBookingRequest", { bookingId, reason: "<b>Plans</b> {{changed}} $t(common.save)" });
  await expect(
    app.getText("Cancelled by the customer: <b>Plans</b> {{changed}} $t(common.save)"),
  ).toBeVisible();
  await expect(app.getButton("Start trip")).toBeHidden();
});

test("a booking that the partner cancels moves to Past", async ({ app, server }) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  await createAcceptedBooking(server, partner, vehicleId);
  await app.openAs(partner, "/bookings");
  await app.getTestId("booking-card").click();
  await app.tapButton("Cancel booking");
  await app.fillFields({ Reason: "Clutch repair" });
  await app.tapButton("Cancel booking");
  await expect(app.getText("Cancelled by the owner: Clutch repair")).toBeVisible();
  await app.tapButton("Back");
  await app.chooseOption("Past");
  await expect(app.getTestId("booking-card")).toContainText("Cancelled");
});

test("an end reading below the start is refused, and an unlikely one is questioned", async ({
  app,
  server,
}) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  const bookingId = await createAcceptedBooking(server, partner, vehicleId);
  await startTrip(partner, bookingId, 1000);
  await app.openAs(partner, `/bookings/${bookingId}/end`);
  await app.fillFields({ "Odometer at end (km)": "999" });
  await app.tapButton("End trip");
  await expect(app.getText("The end reading is below the start reading.")).toBeVisible();
  await app.fillFields({ "Odometer at end (km)": "11500" });
  await expect(app.getButton("Yes, the trip was 10,500 km")).toBeVisible();
  await expect(app.getTestId("bill-total")).toHaveText("₹1,47,000");
});

test("a fleet driver sees and runs only their own trip", async ({ app, page, server }) => {
  const { partner, vehicleId } = await createBookablePartner(server, "fleet");
  const driver = await addConfirmedDriver(server, partner, createPhone());
  const bookingId = await createAcceptedBooking(server, partner, vehicleId);
  await createAcceptedBooking(server, partner, vehicleId, { startAt: Date.now() + 2 * DAY_MS });
  await partner.call("assignDriver", { requestId: randomUUID(), bookingId, driverId: driver.id });
  await app.openAs(driver);
  await expect(page.getByRole("tab")).toHaveText([/Trips/, /Settings/]);
  await expect(app.getTestId("booking-card")).toHaveCount(1);
  await app.getTestId("booking-card").click();
  await enterStart(app);
  await expect
    .poll(() => server.ports.database.get("bookings", bookingId))
    .toMatchObject({ status: "started", startedBy: driver.id });
});
