import { SCHEDULED_ALERTS_KEY } from "@/dev/adapters/push-service";
import { addDriver } from "@/dev/seed/bookings";
import {
  decidePendingVersions,
  registerVerifiedPartner,
  sendDocument,
  uploadPage,
} from "@/dev/seed/listings";
import { getTimeInIndia } from "@/domain/calendar";
import { createPhone } from "../support/identifiers";
import { createSmallImage } from "../support/sample-files";
import { expect, test } from "./support/fixtures";
import { sendRenewal } from "./support/listing-steps";
import {
  createPartnerWithVehicle,
  expireDocument,
  findRecords,
  formatShownDay,
  REJECTION,
} from "./support/scenarios";

function createExpiringVehicle(server, daysLeft) {
  return createPartnerWithVehicle(server, {
    insurance: { printedExpiryDate: server.getDay(daysLeft) },
  });
}

test("a renewal is one tap from Home, and names the day on which bookings stop", async ({
  app,
  server,
}) => {
  const { partner } = await createExpiringVehicle(server, 5);
  await app.openAs(partner);
  await app.tapButton("Renew Insurance");
  await expect(app.getField("Policy number")).toHaveValue("SAMPLE/3001/0042");
  await expect(app.getField("Valid until")).toBeEmpty();
  await sendRenewal(app, { "Valid until": app.formatDay(370) });
  await expect(
    app.getText(
      `The renewal is under review. Bookings stop on ${formatShownDay(server, 6)} unless it is approved.`,
    ),
  ).toBeVisible();
});

test("a licence is renewed from Home in the same way", async ({ app, server }) => {
  await app.openAs(await registerVerifiedPartner(server, createPhone(), "solo", 10));
  await app.tapButton("Renew Driving licence");
  await sendRenewal(app, { "Valid until": app.formatDay(1800) });
  await expect(
    app.getText(new RegExp(`trips stop on ${formatShownDay(server, 11)}`)),
  ).toBeVisible();
});

test("a new driver's rejected licence is on Home", async ({ app, server }) => {
  const fleet = await registerVerifiedPartner(server, createPhone(), "fleet");
  const driverId = await addDriver(server, fleet, { name: "Sample Driver", phone: createPhone() });
  await decidePendingVersions(server, fleet, driverId, REJECTION);
  await app.openAs(fleet);
  await expect(app.getTestId("document-licence")).toContainText(/Sample Driver.*Rejected/);
});

test("a rejected renewal leaves the approved document in force", async ({ app, server }) => {
  const { partner, vehicleId } = await createExpiringVehicle(server, 20);
  await sendDocument(server, partner, vehicleId, "insurance");
  await app.openAs(partner, `/vehicles/${vehicleId}`);
  await decidePendingVersions(server, partner, vehicleId, REJECTION);
  await expect(
    app.getText("The renewal was rejected. The approved paper is still in force."),
  ).toBeVisible();
  await expect(app.getTestId("vehicle-status")).toContainText("Verified");
});

test("a gap is shown while typing and after approval", async ({ app, server }) => {
  const { partner, vehicleId } = await createExpiringVehicle(server, 10);
  const gap = app.getText(
    new RegExp(`^No cover from ${formatShownDay(server, 11)} to ${formatShownDay(server, 13)}`),
  );
  await app.openAs(partner, `/vehicles/${vehicleId}`);
  await app.tapButton("Renew Insurance");
  await app.fillFields({ "Valid from (only if it starts later)": app.formatDay(14) });
  await expect(gap).toBeVisible();
  await sendRenewal(app, { "Valid until": app.formatDay(378) });
  await decidePendingVersions(server, partner, vehicleId);
  await expect(app.getText(/renewal is under review/)).toBeHidden();
  await expect(gap).toBeVisible();
});

test("with two documents lapsed, renewing one leaves the vehicle suspended and names the other", async ({
  app,
  server,
}) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  await expireDocument(server, vehicleId, "insurance");
  await expireDocument(server, vehicleId, "permit");
  await app.openAs(partner, `/vehicles/${vehicleId}`);
  await expect(app.getText(/\(Insurance, Permit expired\)/)).toBeVisible();
  await sendDocument(server, partner, vehicleId, "insurance");
  await decidePendingVersions(server, partner, vehicleId);
  await expect(
    app.getText("It cannot take bookings (Permit expired), so renew Permit now."),
  ).toBeVisible();
  await expect(app.getTestId("vehicle-status")).toContainText("Suspended");
});

test("a rejection of one page needs a retake of only that page", async ({ app, server }) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  const pageKeys = [await uploadPage(partner), await uploadPage(partner)];
  await sendDocument(server, partner, vehicleId, "permit", { pageKeys });
  await decidePendingVersions(server, partner, vehicleId, { ...REJECTION, pageIndex: 1 });
  await app.openAs(partner, `/documents/${vehicleId}/permit`);
  await app.tapButton("Send Permit again");
  await expect(app.getButton("Send for review")).toBeVisible();
  await app.tapButton("Page 2: retake");
  await app.pickFiles("Retake", await createSmallImage());
  await app.tapButton("Close");
  await expect(app.getText("Page 2")).toBeVisible();
  await app.tapButton("Send for review");
  await expect(app.getTestId("version").filter({ hasText: "Under review" })).toBeVisible();

  const [resent] = await findRecords(server, "documents", {
    ownerId: vehicleId,
    status: "under_review",
  });
  expect(resent.pageKeys).toEqual([pageKeys[0], expect.not.stringContaining(pageKeys[1])]);
});

test("the timeline shows each version with its decision, reason and correction", async ({
  app,
  server,
}) => {
  const { partner, vehicleId } = await createExpiringVehicle(server, 20);
  await sendDocument(server, partner, vehicleId, "insurance");
  await decidePendingVersions(server, partner, vehicleId, REJECTION);
  await sendDocument(server, partner, vehicleId, "insurance");
  await decidePendingVersions(server, partner, vehicleId, {
    outcome: "approved",
    expiryDate: server.getDay(299),
  });
  await app.openAs(partner, `/documents/${vehicleId}/insurance`);
  await expect(app.getTestId("version")).toContainText([
    new RegExp(
      `Sent on.*Approved on.*from ${formatShownDay(server, 300)} to ${formatShownDay(server, 299)}`,
    ),
    new RegExp(`Rejected on.*${REJECTION.reason}`),
  ]);
});

test("a saved list shows a lapse at midnight in India while offline", async ({
  app,
  page,
  server,
}) => {
  const { partner } = await createExpiringVehicle(server, 1);
  await app.openAs(partner, "/vehicles");
  await expect(app.getTestId("vehicle-card")).toContainText("Insurance ends tomorrow");
  await app.setOffline(true);
  const lapseTime = getTimeInIndia(server.getDay(2), 0);
  await page.clock.setFixedTime(lapseTime - 60_000);
  await expect(app.getTestId("vehicle-card")).toContainText("Insurance ends today");
  await page.clock.setFixedTime(lapseTime + 60_000);
  await expect(app.getTestId("vehicle-card")).toContainText("Suspended");
});

test("expiry alerts are scheduled for 09:00 in India, 30 and 7 days ahead and on the lapse", async ({
  app,
  server,
}) => {
  const { partner } = await createExpiringVehicle(server, 100);
  await app.openAs(partner);
  const readAlertTimes = async () =>
    JSON.parse((await app.readStorage())[SCHEDULED_ALERTS_KEY] ?? "[]").map(({ at }) =>
      Math.round(at / 60_000),
    );
  // The insurance, then the other three documents, then the licence.
  const expectedTimes = [70, 93, 101, 270, 293, 301, 1470, 1493, 1501].map(
    (dayCount) => getTimeInIndia(server.getDay(dayCount), 9) / 60_000,
  );
  await expect.poll(readAlertTimes).toEqual(expectedTimes);
});

test("a rejection raises an alert that opens its document", async ({ app, page, server }) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  await sendDocument(server, partner, vehicleId, "fitness");
  await app.openAs(partner, "/notifications");
  await expect(app.getTestId("notification").first()).toBeVisible();
  await decidePendingVersions(server, partner, vehicleId, REJECTION);
  await app.getTestId("alert").click();
  await expect(page).toHaveURL(`/documents/${vehicleId}/fitness`);
});

test("a solo owner's lapsed licence is named on the vehicle page", async ({ app, server }) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  await expireDocument(server, partner.id, "licence");
  await app.openAs(partner, `/vehicles/${vehicleId}`);
  await expect(app.getText(/^It cannot take bookings \(Driving licence expired\)/)).toBeVisible();
  await expect(app.getButton("Renew Driving licence")).toBeVisible();
});

test("a renewal that was begun and left is marked as not sent", async ({ app, server }) => {
  const { partner } = await createExpiringVehicle(server, 5);
  await app.openAs(partner);
  await app.tapButton("Renew Insurance");
  await app.getField("Valid until").pressSequentially("07012030");
  await expect(app.getField("Valid until")).toHaveValue("07/01/2030");
  await app.tapButton("Back");
  await expect(app.getText("You began a new copy and have not sent it.")).toBeVisible();
});

test("a renewal is one tap from a warning in Notifications", async ({ app, page, server }) => {
  const { partner, vehicleId } = await createExpiringVehicle(server, 5);
  await app.openAs(partner, "/notifications");
  await app.tapButton("Renew Insurance");
  await expect(page).toHaveURL(`/documents/${vehicleId}/insurance/send`);
});
