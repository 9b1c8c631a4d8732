import { expect } from "@playwright/test";
import { SENT_SMS_COLLECTION } from "@/dev/adapters/sms-service";
import { API_KEY } from "@/dev/emulator/addresses";
import { createTokens } from "@/dev/emulator/id-token";
import { formatDayInput } from "@/domain/calendar";

/** Drives the app as a user does. Locators skip the screens that are hidden behind the top one. */
export class AppPage {
  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** An open sheet comes last in the page, so its button wins over one of the same name behind it. */
  getButton(name) {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  getField(name) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getSwitch(name) {
    return this.page.getByRole("switch", { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole("heading", { name, exact: true });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  chooseOption(name) {
    return this.page.getByRole("radio", { name, exact: true }).click();
  }

  async selectOption(label, option) {
    await this.tapButton(new RegExp(`^${label}:`));
    await this.chooseOption(option);
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  /** Returns the day `dayCount` days from today, as a user types it. */
  formatDay(dayCount) {
    return formatDayInput(this.server.getDay(dayCount));
  }

  async pickFiles(buttonName, files) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tapButton(buttonName);
    await (await chooser).setFiles(files);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  waitUntilSynced() {
    return expect(this.getTestId("sync-indicator")).toHaveCount(0, { timeout: 60_000 });
  }

  writeStorage(key, value) {
    return this.page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);
  }

  readStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async readCode(phone) {
    const { docs } = await this.server.ports.firestore
      .collection(SENT_SMS_COLLECTION)
      .where("phone", "==", phone)
      .get();
    const messages = docs
      .map((snapshot) => snapshot.data())
      .sort((left, right) => right.at - left.at);
    return messages.map(({ text }) => /^\d{6}/.exec(text)?.[0]).find(Boolean);
  }

  async requestCode(phone) {
    await this.fillFields({ "Mobile number": phone });
    await this.tapButton("Send code");
    await expect(this.getField("6-digit code")).toBeVisible();
  }

  async signInWithCode(phone) {
    await this.requestCode(phone);
    await this.fillFields({ "6-digit code": await this.readCode(phone) });
    await this.tapButton("Sign in");
  }

  /** Opens `path` with the stored sign-in that Firebase Auth would have left for `caller`. */
  async openAs(caller, path = "/", language = "en") {
    const { idToken, refreshToken } = await createTokens(this.server.ports.auth, caller.id);
    const user = {
      uid: caller.id,
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager: {
        accessToken: idToken,
        refreshToken,
        expirationTime: Date.now() + 3_000_000,
      },
    };
    await this.page.goto("/metadata.json");
    await this.writeStorage(`firebase:authUser:${API_KEY}:[DEFAULT]`, JSON.stringify(user));
    const preferences = { version: 1, value: { language, clockOffsetMs: 0, accountId: caller.id } };
    await this.writeStorage("peela/device/preferences/current", JSON.stringify(preferences));
    await this.page.goto(path);
  }
}
