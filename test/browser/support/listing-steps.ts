import { expect } from "@playwright/test";
import { registerPartner } from "@/dev/seed/listings";
import { createPhone } from "../../support/identifiers";
import { createSmallImage } from "../../support/sample-files";

export async function fillDetails(app, regNumber) {
  await app.chooseOption("Sedan");
  await app.fillFields({
    "Registration number": regNumber,
    "Make and model": "Maruti Dzire",
    "Year of manufacture": "2022",
    "Passenger seats": "4",
  });
}

/** Picks `files` and waits until the last of them is in the draft. */
export async function addFiles(app, buttonName, files, lastLabel) {
  await app.pickFiles(buttonName, files);
  await expect(app.getText(lastLabel)).toBeVisible();
}

export async function addPage(app, file) {
  await addFiles(app, "Camera", file ?? (await createSmallImage()), "Page 1");
}

/** Fills every step of the open editor, and stops at the review step. */
export async function fillListing(app, regNumber, { photo, page, insurancePdf } = {}) {
  const expiry = { "Valid until": app.formatDay(200) };
  await fillDetails(app, regNumber);
  await app.tapButton("Save and continue");

  await addFiles(app, "Gallery", photo ?? (await createSmallImage()), "Photo 1");
  await app.tapButton("Save and continue");

  await app.getSwitch("As per fitness").click();
  await addPage(app, page);
  await app.tapButton("Save and continue");

  await app.fillFields({ "Policy number": "3001/0042", ...expiry });
  await (insurancePdf ? addFiles(app, "PDF", insurancePdf, "PDF file") : addPage(app, page));
  await app.tapButton("Save and continue");

  await expect(app.getHeading("Fitness certificate")).toBeVisible();
  await app.fillFields(expiry);
  await addPage(app, page);
  await app.tapButton("Save and continue");

  await app.selectOption("Kind of permit", "All-India tourist");
  await app.fillFields({ "Permit number": "aitp 77", ...expiry });
  await addPage(app, page);
  await app.tapButton("Save and continue");
  await expect(app.getButton("Save vehicle")).toBeVisible();
}

/** Opens the editor of a new partner who has seen their empty list. Resolves to the partner. */
export async function openEditor(app) {
  const partner = await registerPartner(app.server, createPhone(), "solo");
  await app.openAs(partner, "/vehicles");
  await expect(app.getHeading("Add your first vehicle")).toBeVisible();
  await app.tapButton("Add vehicle");
  return partner;
}

export async function sendRenewal(app, fields) {
  await app.fillFields(fields);
  await addPage(app);
  await app.tapButton("Send for review");
  await expect(app.getButton("Send for review")).toBeHidden();
  await app.waitUntilSynced();
}
