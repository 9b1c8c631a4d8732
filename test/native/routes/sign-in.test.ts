import { screen } from "@testing-library/react-native";
import { storage } from "../fakes/async-storage";
import { auth, setSignedInUser } from "../fakes/firebase-auth";
import { setRecords } from "../fakes/firestore";
import { dropConnection, server } from "../fakes/functions-server";
import { launchApp, pressButton, signInAsPartner, t, typeText } from "../support/app";
import { ACCOUNT } from "../support/records";

async function requestCode(phone = "+91 90000 48210") {
  await launchApp(t("signIn.headline"));
  await typeText(t("signIn.phone"), phone);
  await pressButton(t("signIn.sendCode"));
}

async function signIn() {
  await requestCode();
  await typeText(t("signIn.code"), "123456");
  await pressButton(t("signIn.verify"));
}

test("the entry keeps the sign-in in AsyncStorage", async () => {
  await auth.persistence.storage.setItem("user", "partner-1");
  expect(storage.entries).toEqual({ user: "partner-1" });
  expect(await auth.persistence.storage.getItem("user")).toBe("partner-1");
  await auth.persistence.storage.removeItem("user");
  expect(storage.entries).toEqual({});
});

test("full storage does not fail Auth's write of the stored user", async () => {
  storage.isFull = true;
  await expect(auth.persistence.storage.setItem("user", "partner-1")).resolves.toBeUndefined();
});

test("the entry signs in to the configured project", () => {
  expect(auth.app.options).toEqual({
    apiKey: "example-api-key",
    projectId: "example-project",
    appId: "example-app-id",
  });
});

test("the code is requested from the configured project's function", async () => {
  await requestCode();
  expect(server.requests).toMatchObject([
    {
      url: "https://asia-south1-example-project.cloudfunctions.net/requestOtp",
      input: { phone: "9000048210" },
    },
  ]);
});

test("an invalid number is explained and not sent", async () => {
  await requestCode("12345");
  expect(screen.getByText(t("validation.phone_format"))).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test("an unreachable function is reported, and the typed number stays", async () => {
  server.intercept = dropConnection;
  await requestCode();
  expect(screen.getByText(t("errors.network"))).toBeOnTheScreen();
  expect(screen.getByLabelText(t("signIn.phone"))).toHaveDisplayValue("+91 90000 48210");
});

test("a code that has already arrived is entered without requesting another", async () => {
  await launchApp(t("signIn.headline"));
  await typeText(t("signIn.phone"), "90000 48210");
  await pressButton(t("signIn.haveCode"));
  await typeText(t("signIn.code"), "123456");
  await pressButton(t("signIn.verify"));
  expect(server.requests).toMatchObject([
    { name: "verifyOtp", input: { phone: "9000048210", code: "123456" } },
  ]);
});

test("a new number opens Profile setup", async () => {
  setRecords("accounts", [{ ...ACCOUNT, role: null, partnerId: null }]);
  await signIn();
  expect(await screen.findByRole("heading", { name: t("profile.setupTitle") })).toBeOnTheScreen();
});

test("a partner's number opens Home", async () => {
  signInAsPartner();
  setSignedInUser(null);
  await signIn();
  expect(await screen.findByRole("heading", { name: t("home.papers") })).toBeOnTheScreen();
});
