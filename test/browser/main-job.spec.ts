import { createPhone } from "../support/identifiers";
import {
  createLargePage,
  createLargePhoto,
  createPdf,
  createSmallImage,
} from "../support/sample-files";
import { openDesk } from "./support/desk-page";
import { expect, test } from "./support/fixtures";
import { addPage, fillListing } from "./support/listing-steps";

const NAME = "नमूना चालक";
const PLATE = "DL 1RTB 1234";

test("a new partner lists a vehicle and keeps it verified", async ({ app, page, browser }) => {
  test.setTimeout(300_000);
  const desk = await openDesk(browser);
  const status = app.getTestId("vehicle-status");

  await test.step("sign in and set up the profile", async () => {
    await page.goto("/");
    await app.signInWithCode(createPhone());
    await app.fillFields({ "Full name": NAME, City: "New Delhi" });
    await app.selectOption("State", "Delhi");
    await app.tapButton("Continue");
    await expect(app.getHeading("Driver documents")).toBeVisible();
  });

  await test.step("send the driver's documents", async () => {
    const fieldsByButton = {
      "Add Aadhaar": { "Aadhaar number": "9999 2468 1353" },
      "Add Driving licence": {
        "Licence number": "DL-0420160007350",
        "Valid until": app.formatDay(900),
      },
      "Add PAN": { "PAN number": "zzzpq4821k" },
    };
    for (const [button, fields] of Object.entries(fieldsByButton)) {
      await app.tapButton(button);
      await addPage(app);
      await app.fillFields(fields);
      await app.tapButton("Send for review");
    }
    for (const kind of ["aadhaar", "licence", "pan"])
      await desk.decideDocument(`${kind} of ${NAME}`, "Approve");
    await expect(app.getHeading("You are verified")).toBeVisible();
  });

  await test.step("list the vehicle with 12 MP photos and a 3 MB PDF", async () => {
    await app.tapButton("Back");
    await app.tapButton("Add vehicle");
    const files = {
      photo: await createLargePhoto(),
      page: await createLargePage(),
      insurancePdf: await createPdf(3_000_000),
    };
    await fillListing(app, "dl 1rt b 1234", files);
    await app.tapButton("Save vehicle");
    await app.getTestId("vehicle-card").click();
    await expect(status).toContainText("Under review");
  });

  await test.step("send the rejected permit again", async () => {
    for (const kind of ["rc", "insurance", "fitness"])
      await desk.decideDocument(`${kind} of ${PLATE}`, "Approve");
    await desk.decideDocument(`permit of ${PLATE}`, "Reject", {
      Reason: "Glare hides the dates",
      "Page number": "1",
    });
    await app.tapButton("Send Permit again");
    await expect(app.getText("Glare hides the dates")).toBeVisible();
    await app.tapButton("Page 1: retake");
    await app.pickFiles("Retake", await createSmallImage());
    await app.tapButton("Close");
    await expect(app.getText("Page 1: retake")).toBeHidden();
    await app.tapButton("Send for review");
    await desk.decideDocument(`permit of ${PLATE}`, "Approve");
    await expect(status).toContainText("Verified");
  });

  await test.step("the insurance lapses", async () => {
    await desk.backdateDocument(PLATE, `insurance of ${PLATE}`);
    await expect(status).toContainText("Suspended");
  });

  await test.step("renew the insurance", async () => {
    await app.tapButton("Renew Insurance");
    await addPage(app);
    await app.fillFields({ "Valid until": app.formatDay(364) });
    await app.tapButton("Send for review");
    await desk.decideDocument(`insurance of ${PLATE}`, "Approve");
    await expect(status).toContainText("Verified");
  });
  await desk.page.close();
});
