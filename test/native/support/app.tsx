import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppRegistry, DeviceEventEmitter } from "react-native";
import { createI18n } from "@/domain/i18n";
import { setSignedInUser } from "../fakes/firebase-auth";
import { setRecords } from "../fakes/firestore";
import { ACCOUNT, BOOKING, PARTNER, PARTNER_ID, VEHICLE, VERSIONS } from "./records";

jest.mock("expo-constants", () => jest.requireActual("../fakes/constants"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// Only the file viewer animates, and no test here opens it.
jest.mock("react-native-reanimated", () => ({}));
// Jest has no layout. FlashList's own jestSetup does this too, but fails in version 2.0.2.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 360, height: 740 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ ...measureScreen(), height: 120 }),
  };
});

function loadReleaseApp() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("@/release/app");
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === "main");
  return getComponent();
}

const ReleaseApp = loadReleaseApp();

export const { t } = createI18n("en");

/** Runs `action`, then the promises and the timers that are due within `durationMs`. */
export async function runAndRender(action = () => {}, durationMs = 0) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

export function signInAsPartner() {
  setSignedInUser(PARTNER_ID);
  setRecords("accounts", [ACCOUNT]);
  setRecords("partners", [PARTNER]);
  setRecords("vehicles", [VEHICLE]);
  setRecords("documents", VERSIONS);
  setRecords("bookings", [BOOKING]);
}

/** Starts the component that release/app.tsx registers, and waits for the screen with `heading`. */
export async function launchApp(heading = t("home.papers")) {
  render(<ReleaseApp />);
  await screen.findByRole("heading", { name: heading });
  await runAndRender();
}

export async function openRoute(path) {
  await runAndRender(() => router.navigate(path));
  await runAndRender();
}

export async function pressButton(name, role = "button") {
  // A confirmation sheet repeats the label of the button that opened it.
  const button = (await screen.findAllByRole(role, { name })).at(-1);
  await runAndRender(() => fireEvent.press(button));
}

export function typeText(label, text) {
  return runAndRender(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pressAndroidBack() {
  return runAndRender(() => DeviceEventEmitter.emit("hardwareBackPress"));
}
