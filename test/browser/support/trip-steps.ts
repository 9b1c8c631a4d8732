import { expect } from "@playwright/test";

export async function enterStart(app) {
  await app.tapButton("Start trip");
  await app.fillFields({ "Odometer at start (km)": "1000" });
  await app.tapButton("Start trip");
  await expect(app.getText("On trip")).toBeVisible();
}

export async function enterEnd(app, fields = { "Odometer at end (km)": "1150" }) {
  await app.tapButton("End trip");
  await app.fillFields(fields);
  await app.tapButton("End trip");
  await expect(app.getText("Payment due")).toBeVisible();
}

export async function enterPayment(app) {
  await app.tapButton("Payment received");
  await app.tapButton("Cash");
  await expect(app.getText("Payment received: Cash")).toBeVisible();
}
