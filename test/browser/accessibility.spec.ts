import { randomUUID } from "node:crypto";
import { DICTIONARIES } from "@/constants/translations";
import { createAcceptedBooking } from "@/dev/seed/bookings";
import { registerPartner } from "@/dev/seed/listings";
import { seedSampleData, TEST_LOGINS } from "@/dev/seed/seed";
import { findAccount } from "@/functions/accounts/phone-numbers";
import { selectMatching } from "@/functions/core/queries";
import { createPhone } from "../support/identifiers";
import { createSmallImage } from "../support/sample-files";
import { expect, test } from "./support/fixtures";
import { createBookablePartner, startTrip } from "./support/scenarios";
import { checkScreen } from "./support/screen-checks";

// Set SCREENSHOT_DIRECTORY to also save a picture of every screen.

// These tests share the seed, so they run in one worker.
test.describe.configure({ mode: "default", timeout: 300_000 });

test.beforeEach(async ({ server }) => {
  if (!(await findAccount(server.ports.database, TEST_LOGINS["Fleet owner"])))
    await seedSampleData(server);
});

async function checkLoadedScreen(page, name) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByTestId("loading").filter({ visible: true })).toHaveCount(0);
  await checkScreen(page, name);
}

async function checkPaths(page, prefix, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await checkLoadedScreen(page, `${prefix}-${name}`);
  }
}

for (const [language, text] of Object.entries(DICTIONARIES)) {
  test.describe(`screens are accessible and unclipped in ${language}`, () => {
    test("sign-in and profile setup", async ({ app, page }) => {
      const phone = createPhone();
      await page.goto("/");
      await app.chooseOption(text.common.languageName);
      await checkScreen(page, `${language}-sign-in`);
      await app.fillFields({ [text.signIn.phone]: phone });
      await app.tapButton(text.signIn.sendCode);
      await expect(app.getField(text.signIn.code)).toBeVisible();
      await checkScreen(page, `${language}-code`);
      await app.fillFields({ [text.signIn.code]: await app.readCode(phone) });
      await app.tapButton(text.signIn.verify);
      await app.tapButton(text.common.continue);
      await checkScreen(page, `${language}-profile-setup`);
    });

    test("a new partner's empty screens", async ({ app, page, server }) => {
      const partner = await registerPartner(server, createPhone(), "solo");
      await app.openAs(partner, "/", language);
      await checkPaths(page, `${language}-empty`, {
        home: "/",
        vehicles: "/vehicles",
        requests: "/requests",
        bookings: "/bookings",
        documents: "/documents",
        aadhaar: `/documents/${partner.id}/aadhaar/send`,
        notifications: "/notifications",
        support: "/support",
        ticket: "/support/new",
        sync: "/sync",
        fleet: "/settings/fleet",
      });
    });

    test("a fleet's screens", async ({ app, page, server }) => {
      const { database } = server.ports;
      const fleet = await server.signIn(TEST_LOGINS["Fleet owner"]);
      const [expiring, lapsed, rejected] = await database.getAll("plates", [
        "KA03CD3003",
        "TN09BX5005",
        "TS09UB1212",
      ]);
      const [booking] = await database.query(
        selectMatching("bookings", { partnerId: fleet.id, status: "accepted" }),
      );
      await app.openAs(fleet, "/", language);
      await checkPaths(page, `${language}-fleet`, {
        home: "/",
        vehicles: "/vehicles",
        board: "/vehicles/board",
        "expiring-vehicle": `/vehicles/${expiring.vehicleId}`,
        "suspended-vehicle": `/vehicles/${lapsed.vehicleId}`,
        "expiring-document": `/documents/${expiring.vehicleId}/insurance`,
        "rejected-document": `/documents/${rejected.vehicleId}/permit`,
        resubmission: `/documents/${rejected.vehicleId}/permit/send`,
        services: `/vehicles/${expiring.vehicleId}/services`,
        fares: `/vehicles/${expiring.vehicleId}/fares/one_way`,
        requests: "/requests",
        bookings: "/bookings",
        booking: `/bookings/${booking.id}`,
        drivers: "/drivers",
        "new-driver": "/drivers/new",
        notifications: "/notifications",
        settings: "/settings",
        profile: "/settings/profile",
        payout: "/settings/payout",
        deletion: "/settings/delete-account",
      });
    });

    test("the vehicle editor", async ({ app, page, server }) => {
      const { editor } = text;
      await app.openAs(
        await registerPartner(server, createPhone(), "solo"),
        `/vehicles/new/${randomUUID()}`,
        language,
      );
      await app.chooseOption(text.categories.sedan);
      await app.fillFields({
        [editor.makeModel]: "Maruti Dzire",
        [editor.year]: "2022",
        [editor.seats]: "5",
        [editor.regNumber]: "dl 1rt b 1234",
      });
      await checkScreen(page, `${language}-editor-details`);
      await app.tapButton(editor.continue);
      await app.pickFiles(text.media.sources.gallery, await createSmallImage());
      await app.tapButton(text.media.photoNumber.replace("{{number}}", "1"));
      await checkScreen(page, `${language}-editor-viewer`);
      await app.tapButton(text.common.close);
      await checkScreen(page, `${language}-editor-photos`);
      await app.tapButton(editor.continue);
      for (const kind of ["rc", "insurance", "fitness", "permit"]) {
        await checkScreen(page, `${language}-editor-${kind}`);
        await app.tapButton(editor.skip);
      }
      await checkScreen(page, `${language}-editor-review`);
      await app.setOffline(true);
      await app.tapButton(editor.save);
      await expect(app.getTestId("queue-item")).toBeVisible();
      await checkScreen(page, `${language}-editor-saved-offline`);
    });

    test("a trip", async ({ app, page, server }) => {
      const { partner, vehicleId } = await createBookablePartner(server, "solo");
      const bookingId = await createAcceptedBooking(server, partner, vehicleId);
      await startTrip(partner, bookingId, 1000);
      await app.openAs(partner, `/bookings/${bookingId}`, language);
      await app.tapButton(text.trip.steps.end);
      await app.fillFields({ [text.trip.tolls]: "330", [text.trip.odoEnd]: "1170" });
      await checkScreen(page, `${language}-trip-end`);
      await app.tapButton(text.trip.steps.end);
      await expect(app.getButton(text.trip.steps.payment)).toBeVisible();
      await checkScreen(page, `${language}-trip-bill`);
    });

    test("a list that is loading, offline or failed", async ({ app, page, server }) => {
      const partner = await registerPartner(server, createPhone(), "solo");
      // The rules deny the bookings of a fleet that is not the caller's.
      await server.ports.database.merge("accounts", partner.id, { partnerId: randomUUID() });
      await app.openAs(partner, "/requests", language);
      await expect(app.getHeading(text.load.failedTitle)).toBeVisible();
      await checkScreen(page, `${language}-list-failed`);

      await page.route("**/Listen/**", () => {});
      await app.openTab(text.vehicles.title);
      await expect(app.getTestId("loading")).toBeVisible();
      await checkScreen(page, `${language}-list-loading`);

      await app.setOffline(true);
      await expect(app.getHeading(text.load.offlineTitle)).toBeVisible();
      await checkScreen(page, `${language}-list-offline`);
    });

    test("a fleet driver's screens", async ({ app, page, server }) => {
      await app.openAs(await server.signIn(TEST_LOGINS["Fleet driver"]), "/", language);
      await checkPaths(page, `${language}-driver`, { trips: "/", settings: "/settings" });
    });
  });
}
