import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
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

test("the entry keeps the sign-in in AsyncStorage, for the configured project", () => {
  expect(auth.persistence.storage).toBe(AsyncStorage);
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
