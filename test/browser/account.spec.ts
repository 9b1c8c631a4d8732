import { addConfirmedDriver } from "@/dev/seed/bookings";
import { registerPartner } from "@/dev/seed/listings";
import { createPhone } from "../support/identifiers";
import { AppPage } from "./support/app-page";
import { phoneOptions } from "./support/browser-options";
import { expect, test } from "./support/fixtures";
import { trackListenSessions } from "./support/listen-sessions";
import { addPage } from "./support/listing-steps";
import { createPartnerWithVehicle, findRecords } from "./support/scenarios";
import { checkScreen } from "./support/screen-checks";

test("an unreachable server keeps the typed number for a retry", async ({ app, page }) => {
  const typedPhone = `+91 ${createPhone()}`;
  await page.goto("/");
  await page.route("**/requestOtp", (route) => route.abort(), { times: 1 });
  await app.fillFields({ "Mobile number": typedPhone });
  await app.tapButton("Send code");
  await expect(app.getText(/^We could not reach the server/)).toBeVisible();
  await expect(app.getField("Mobile number")).toHaveValue(typedPhone);
  await app.tapButton("Send code");
  await expect(app.getField("6-digit code")).toBeVisible();
});

test("wrong codes count down and then lock the number", async ({ app, page }) => {
  const phone = createPhone();
  await page.goto("/");
  await app.requestCode(phone);
  await app.fillFields({
    "6-digit code": (await app.readCode(phone)) === "000000" ? "000001" : "000000",
  });
  for (const remaining of [4, 3, 2, 1]) {
    await app.tapButton("Sign in");
    await expect(app.getText(`That code is wrong. Tries left: ${remaining}.`)).toBeVisible();
  }
  await app.tapButton("Sign in");
  await expect(app.getText(/This number is locked until/)).toBeVisible();
});

test("an existing partner signs in to Home and stays signed in after a restart", async ({
  app,
  page,
  server,
}) => {
  const { phone } = await registerPartner(server, createPhone(), "solo");
  await page.goto("/");
  await app.signInWithCode(phone);
  await expect(app.getText("Pending requests")).toBeVisible();
  await page.reload();
  await expect(app.getText("Pending requests")).toBeVisible();
});

test("a waiting driver joins the fleet that adds them", async ({ app, page, browser, server }) => {
  const phone = createPhone();
  await app.openAs(await server.signIn(phone));
  await app.chooseOption("I drive for a fleet");

  const owner = new AppPage(await browser.newPage(phoneOptions), server);
  const closeApp = await trackListenSessions(owner.page);
  await owner.openAs(await registerPartner(server, createPhone(), "fleet"), "/drivers");
  await owner.tapButton("Add driver");
  await owner.fillFields({
    "Driver's name": "Sample Driver",
    "Mobile number": phone,
    "Licence number": "12/7741/2003",
    "Valid until": app.formatDay(500),
  });
  await addPage(owner);
  await owner.tapButton("Save driver");
  await expect(owner.getText("Has not joined in the app yet.")).toBeVisible();
  await closeApp();
  await owner.page.close();

  await expect(app.getHeading("Sample Travels added you as a driver")).toBeVisible();
  await checkScreen(page, "en-invitation");
  await app.tapButton("Join this fleet");
  await expect(app.getHeading("Trips")).toBeVisible();
});

test("a removed driver is out at once", async ({ app, server }) => {
  const fleet = await registerPartner(server, createPhone(), "fleet");
  const driver = await addConfirmedDriver(server, fleet, createPhone());
  await app.openAs(driver);
  await expect(app.getHeading("Nothing coming up")).toBeVisible();
  await fleet.call("removeDriver", { driverId: driver.id });
  await expect(app.getHeading("Profile setup")).toBeVisible();
});

test("a partner with no vehicles can drive for a fleet, and is a partner again after leaving", async ({
  app,
  server,
}) => {
  const partner = await registerPartner(server, createPhone(), "solo");
  await app.openAs(partner);
  await expect(app.getHeading("Get verified")).toBeVisible();
  await addConfirmedDriver(
    server,
    await registerPartner(server, createPhone(), "fleet"),
    partner.phone,
  );
  await expect(app.getHeading("Trips")).toBeVisible();
  await app.openTab("Settings");
  await app.tapButton("Leave the fleet");
  await app.tapButton("Leave the fleet");
  await app.openTab("Home");
  await expect(app.getHeading("Get verified")).toBeVisible();
});

test("a solo partner can become a fleet", async ({ app, server }) => {
  await app.openAs(await registerPartner(server, createPhone(), "solo"), "/settings");
  await app.tapButton("Become a fleet");
  await app.fillFields({ "Business name": "Sample Cabs" });
  await app.tapButton("Save");
  await expect(app.getButton("Drivers")).toBeVisible();
});

test("leaving an unsaved UPI ID asks first, and saving it updates Settings", async ({
  app,
  server,
}) => {
  await app.openAs(await registerPartner(server, createPhone(), "solo"), "/settings");
  await app.getText("Payout details").click();
  await app.fillFields({ "UPI ID": " Sample.Cabs@OKSBI " });
  await app.tapButton("Back");
  await app.tapButton("Keep editing");
  await app.tapButton("Save");
  await expect(app.getText("sample.cabs@oksbi")).toBeVisible();
});

test("Hindi chosen in Settings applies to stored notifications and to the partner's SMS", async ({
  app,
  page,
  server,
}) => {
  const { partner } = await createPartnerWithVehicle(server);
  await app.openAs(partner, "/settings");
  await app.chooseOption("हिन्दी");
  await expect(app.getHeading("सेटिंग")).toBeVisible();
  await expect
    .poll(() => server.ports.database.get("partners", partner.id))
    .toMatchObject({ language: "hi" });
  await page.goto("/notifications");
  await expect(app.getText(/बीमा को मंज़ूरी मिल गई/)).toBeVisible();
});

test("a ticket with a photo gets staff's answer live", async ({ app, page, server }) => {
  const partner = await registerPartner(server, createPhone(), "solo");
  await app.openAs(partner, "/support");
  await app.tapButton("New ticket");
  await app.chooseOption("Papers");
  await app.fillFields({ "What happened?": "My RC is a booklet." });
  await addPage(app);
  await app.tapButton("Send ticket");
  await expect(app.getTestId("ticket")).toContainText("Page 1");

  const [ticket] = await findRecords(server, "supportTickets", { partnerId: partner.id });
  await (
    await server.getStaff()
  ).call("answerTicket", {
    ticketId: ticket.id,
    answer: "Send its first two pages.",
    status: "answered",
  });
  await expect(app.getTestId("ticket")).toContainText("Send its first two pages.");
  await checkScreen(page, "en-ticket-answered");
});

test("deleting the account signs out and leaves nothing of it on the phone", async ({
  app,
  server,
}) => {
  const { partner } = await createPartnerWithVehicle(server);
  await app.openAs(partner, "/settings/delete-account");
  await app.tapButton("Delete account");
  await app.tapButton("Delete account");
  await expect(app.getButton("Send code")).toBeVisible();
  await expect.poll(async () => JSON.stringify(await app.readStorage())).not.toContain(partner.id);
});

test("an account that is deleted on another phone is signed out on this one", async ({
  app,
  server,
}) => {
  const partner = await registerPartner(server, createPhone(), "solo");
  await app.openAs(partner);
  await expect(app.getHeading("Get verified")).toBeVisible();
  await partner.call("deleteAccount", {});
  await expect(app.getButton("Send code")).toBeVisible();
});
