import { randomUUID } from "node:crypto";
import { createAcceptedBooking } from "@/dev/seed/bookings";
import { addVehicle, addVerifiedVehicle, decidePendingVersions } from "@/dev/seed/listings";
import { formatPlate } from "@/domain/plate";
import { createPlate } from "../support/identifiers";
import { openDesk } from "./support/desk-page";
import { expect, test } from "./support/fixtures";
import { fillListing, openEditor } from "./support/listing-steps";
import { createBookablePartner, createPartnerWithVehicle } from "./support/scenarios";
import { checkScreen } from "./support/screen-checks";

test("the board orders by urgency, filters, searches and opens a cell", async ({
  app,
  page,
  server,
}) => {
  const { partner, plate: finePlate } = await createPartnerWithVehicle(server);
  const [expiringPlate, incompletePlate] = [createPlate(), createPlate()];
  const expiringId = await addVerifiedVehicle(server, partner, {
    regNumber: expiringPlate,
    documents: { permit: { printedExpiryDate: server.getDay(12) } },
  });
  await addVehicle(server, partner, { regNumber: incompletePlate, documents: { fitness: null } });
  const rows = app.getTestId("board-row");
  await app.openAs(partner, "/vehicles/board");
  await expect(rows).toContainText([incompletePlate, expiringPlate, finePlate].map(formatPlate));

  await app.fillFields({ "Search by plate or last digits": finePlate.slice(-4) });
  await expect(rows).toHaveText([new RegExp(formatPlate(finePlate))]);
  await page.getByRole("checkbox", { name: "1 Expiring" }).click();
  await expect(rows).toHaveText([new RegExp(formatPlate(expiringPlate))]);
  await app.tapButton("Permit 12 days");
  await expect(page).toHaveURL(`/documents/${expiringId}/permit`);
});

test("scrolling loads the vehicles beyond the first page", async ({ app, page, server }) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  const vehicle = await server.ports.database.get("vehicles", vehicleId);
  await server.ports.database.runTransaction(async (transaction) => {
    for (let number = 10; number < 55; number += 1) {
      const id = randomUUID();
      transaction.set("vehicles", id, {
        ...vehicle,
        id,
        makeModel: `Copy ${number}`,
        sortKey: `9/${number}`,
      });
    }
  });
  await app.openAs(partner, "/vehicles");
  await app.getTestId("vehicle-card").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getText("Copy 54")).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test("adding another like this copies make, category and seats, and not the plate", async ({
  app,
  page,
  server,
}) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  await app.openAs(partner, `/vehicles/${vehicleId}`);
  await app.tapButton("Add another like this");
  await expect(app.getField("Make and model")).toHaveValue("Maruti Dzire");
  await expect(app.getField("Passenger seats")).toHaveValue("4");
  await expect(page.getByRole("radio", { name: "Sedan" })).toBeChecked();
  await expect(app.getField("Registration number")).toBeEmpty();
});

test("a plate that is already in the list opens that vehicle", async ({ app, page, server }) => {
  const { partner, plate, vehicleId } = await createPartnerWithVehicle(server);
  await app.openAs(partner, `/vehicles/new/${randomUUID()}`);
  await app.fillFields({ "Registration number": plate.toLowerCase() });
  await app.tapButton("Open that vehicle");
  await expect(page).toHaveURL(`/vehicles/${vehicleId}`);
});

test("an edit of verified details takes effect when the RC is approved again", async ({
  app,
  server,
}) => {
  const { partner, vehicleId } = await createPartnerWithVehicle(server);
  await app.openAs(partner, `/vehicles/${vehicleId}`);
  await app.tapButton("Edit vehicle");
  await app.fillFields({ "Make and model": "Maruti Tour S" });
  await app.tapButton("Save and continue");
  await expect(app.getText("Step 2 of 3")).toBeVisible();
  await app.tapButton("Save and continue");
  await app.tapButton("Save vehicle");
  await expect(
    app.getText("These changes take effect when the RC is approved again."),
  ).toBeVisible();
  await expect(app.getHeading("Maruti Dzire")).toBeVisible();
  await decidePendingVersions(server, partner, vehicleId);
  await expect(app.getHeading("Maruti Tour S")).toBeVisible();
});

test("a vehicle can be deleted only once it has no upcoming booking", async ({ app, server }) => {
  const { partner, vehicleId } = await createBookablePartner(server, "solo");
  const bookingId = await createAcceptedBooking(server, partner, vehicleId);
  await app.openAs(partner, "/vehicles");
  await app.getTestId("vehicle-card").click();
  await app.tapButton("Delete vehicle");
  await app.tapButton("Delete vehicle");
  await expect(app.getText(/^Finish or cancel the open bookings first/)).toBeVisible();
  await partner.call("cancelBooking", { requestId: randomUUID(), bookingId, reason: "Sold" });
  await app.tapButton("Delete vehicle");
  await expect(app.getHeading("Add your first vehicle")).toBeVisible();
});

test("a buyer keeps the refused listing, disputes the plate, and saves once staff settle it", async ({
  app,
  page,
  browser,
  server,
}) => {
  const { plate } = await createPartnerWithVehicle(server);
  await openEditor(app);
  await fillListing(app, plate);
  await app.tapButton("Save vehicle");
  await expect(app.getText(`${formatPlate(plate)} is listed by someone else.`)).toBeVisible();
  await checkScreen(page, "en-plate-taken");

  await app.tapButton("This vehicle is mine");
  await app.fillFields({ "What happened?": "I bought it last week." });
  await app.tapButton("Send ticket");
  await expect(app.getTestId("ticket")).toContainText(formatPlate(plate));
  const desk = await openDesk(browser);
  await desk.openSection("Tickets");
  await desk.submitForm(desk.page, `Give ${formatPlate(plate)} to this partner`);
  await expect(desk.page.getByRole("status")).toBeVisible();
  await desk.page.close();

  await page.goto("/vehicles");
  await app.tapButton("Try again");
  await expect(app.getTestId("vehicle-card")).toContainText(formatPlate(plate));
});

test("the board searches its saved vehicles offline", async ({ app, server }) => {
  const { partner, plate } = await createPartnerWithVehicle(server);
  await app.openAs(partner, "/vehicles/board");
  await expect(app.getTestId("board-row")).toBeVisible();
  await app.setOffline(true);
  await app.fillFields({ "Search by plate or last digits": "ZZ" });
  await expect(app.getHeading("No vehicles here")).toBeVisible();
  await app.fillFields({ "Search by plate or last digits": plate.slice(-5) });
  await expect(app.getTestId("board-row")).toBeVisible();
});
