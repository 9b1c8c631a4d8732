import { screen } from "@testing-library/react-native";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { setReachable, setRecords } from "../fakes/firestore";
import { setConnected } from "../fakes/network";
import { notifications, tapNotification } from "../fakes/notifications";
import {
  launchApp,
  openRoute,
  pressButton,
  runAndRender,
  signInAsPartner,
  t,
} from "../support/app";
import { BOOKING, NOW, PARTNER_ID } from "../support/records";

// Every screen and card calls this hook once in each render, so its calls count renders.
jest.mock("react-i18next", () => {
  const actual = jest.requireActual("react-i18next");
  return { ...actual, useTranslation: jest.fn(actual.useTranslation) };
});

beforeEach(signInAsPartner);

describe("Home", () => {
  test("names the vehicle whose insurance is expiring", async () => {
    setRecords("bookings", []);
    await launchApp();
    expect(screen.getByText(/KA 01 AB 1234/)).toBeOnTheScreen();
  });

  test("links to the settings while notifications are denied", async () => {
    notifications.permission = { granted: false, canAskAgain: false };
    await launchApp();
    await pressButton(t("common.openSettings"));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("Vehicles", () => {
  test("has a tab that counts the whole fleet's vehicles that need attention", async () => {
    setRecords("vehicleCounts", [{ id: PARTNER_ID, action_needed: 30, expiring: 7, fine: 900 }]);
    await launchApp();
    const name = t("vehicles.titleUrgent", { count: 37 });
    expect(screen.getByRole("tab", { name })).toHaveTextContent(/37/);
  });

  test("lists the partner's vehicle", async () => {
    await launchApp();
    await pressButton(t("vehicles.title"), "tab");
    expect(await screen.findByText(/Maruti Dzire/)).toBeOnTheScreen();
  });

  test("shows its saved copy under the offline banner after a restart", async () => {
    await launchApp();
    screen.unmount();
    setConnected(false);
    setReachable(false);
    await launchApp();
    await openRoute("/vehicles");
    expect(screen.getByText(/Maruti Dzire/)).toBeOnTheScreen();
    expect(screen.getByText(t("sync.offline"))).toBeOnTheScreen();
  });
});

test("a vehicle says until when it can take bookings", async () => {
  await launchApp();
  await openRoute("/vehicles/vehicle-1");
  expect(
    screen.getByText(t("vehicle.bookableRenew", { date: "2027-03-31", kind: "insurance" })),
  ).toBeOnTheScreen();
});

test("a scheduled expiry alert opens its document", async () => {
  await launchApp();
  await runAndRender(() => tapNotification(notifications.scheduled[0]));
  expect(await screen.findByText("INSURANCE-4821")).toBeOnTheScreen();
});

test("only a notification newer than the app's start raises an alert once the server is reached", async () => {
  await launchApp();
  screen.unmount();
  setReachable(false);
  await launchApp();
  const notification = {
    partnerId: PARTNER_ID,
    recipientId: PARTNER_ID,
    kind: "request",
    isAlert: true,
  };
  setRecords("notifications", [
    { ...notification, id: "older", text: "older", at: NOW - 1000 },
    { ...notification, id: "newer", text: "newer", at: Date.now() + 1000 },
  ]);
  await runAndRender(() => setReachable(true));
  await runAndRender();
  expect(notifications.presented).toMatchObject([{ content: { body: "newer" } }]);
});

describe("a booking", () => {
  beforeEach(async () => {
    await launchApp();
    await openRoute("/bookings/booking-1");
  });

  test("shows its pickup and drop on the map", () => {
    expect(screen.UNSAFE_getAllByType("Marker").map(({ props }) => props.coordinate)).toEqual([
      { latitude: 12.97, longitude: 77.59 },
      { latitude: 12.3, longitude: 76.65 },
    ]);
  });

  test("dials the masked number", async () => {
    await pressButton(t("booking.call"));
    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${BOOKING.maskedPhone}`);
  });
});

test("a request's ticking countdown renders only itself", async () => {
  setRecords("bookings", [{ ...BOOKING, status: "requested", phase: "request" }]);
  await launchApp();
  await openRoute("/requests");
  await screen.findByText(t("requests.countdown", { time: "14:58" }), {}, { timeout: 3000 });

  useTranslation.mockClear();
  await runAndRender(undefined, 1000);

  expect(screen.getByText(t("requests.countdown", { time: "14:57" }))).toBeOnTheScreen();
  expect(useTranslation).toHaveBeenCalledTimes(1);
});

test("signing out from Settings cancels the scheduled alerts and opens sign-in", async () => {
  await launchApp();
  await openRoute("/settings");
  expect(notifications.scheduled).not.toEqual([]);
  await pressButton(t("settings.signOut"));
  await pressButton(t("settings.signOut"));
  expect(await screen.findByLabelText(t("signIn.phone"))).toBeOnTheScreen();
  expect(notifications.scheduled).toEqual([]);
});
