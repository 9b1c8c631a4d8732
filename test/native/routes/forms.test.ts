import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { applyTripAction } from "@/domain/trips";
import { VEHICLE_DOCUMENT_KINDS } from "@/types/documents";
import { setRecords } from "../fakes/firestore";
import { writeCacheFile, writeImageFile } from "../fakes/images";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  reloadAppAsync,
  requestCameraPermissionsAsync,
  writeCameraFile,
} from "../fakes/pickers";
import {
  launchApp,
  openRoute,
  pressAndroidBack,
  pressButton,
  runAndRender,
  signInAsPartner,
  t,
  typeText,
} from "../support/app";
import { BOOKING, NOW } from "../support/records";

beforeEach(async () => {
  signInAsPartner();
  await launchApp();
});

/** Presses the hardware button on Android, and the header's on iOS. */
function pressBack() {
  return Platform.OS === "android" ? pressAndroidBack() : pressButton(t("common.back"));
}

describe("the vehicle editor's Photos step", () => {
  beforeEach(async () => {
    await openRoute("/vehicles");
    await pressButton(t("vehicles.add"));
    await typeText(t("editor.regNumber"), "dl 1rt b 1234");
    await pressButton(t("categories.sedan"), "radio");
    await typeText(t("editor.makeModel"), "Honda Amaze");
    await typeText(t("editor.year"), "2022");
    await typeText(t("editor.seats"), "4");
    await pressButton(t("editor.continue"));
  });

  test("explains a denied camera permission and links to the settings", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await pressButton(t("media.sources.camera"));
    expect(screen.getByText(t("errors.camera_denied"))).toBeOnTheScreen();
    await pressButton(t("common.openSettings"));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("goes back to the details as they were typed", async () => {
    await pressBack();
    expect(screen.getByLabelText(t("editor.regNumber"))).toHaveDisplayValue("dl 1rt b 1234");
  });

  test("leaves a draft with the last input when Back closes the editor", async () => {
    await pressBack();
    await typeText(t("editor.makeModel"), "Honda Cit");
    await pressBack();
    await pressButton(t("common.continue"));
    expect(screen.getByLabelText(t("editor.makeModel"))).toHaveDisplayValue("Honda Cit");
  });

  test("names a refused photo again in the review", async () => {
    const assets = [{ uri: writeImageFile() }, { uri: writeCacheFile(""), fileName: "side.jpg" }];
    launchImageLibraryAsync.mockResolvedValue({ assets });
    await pressButton(t("media.sources.gallery"));
    await pressButton(t("editor.continue"));
    for (let index = 0; index < VEHICLE_DOCUMENT_KINDS.length; index += 1)
      await pressButton(t("editor.skip"));
    expect(screen.getByRole("heading", { name: t("editor.steps.review") })).toBeOnTheScreen();
    expect(screen.getByText(t("errors.file_empty", { name: "side.jpg" }))).toBeOnTheScreen();
  });

  describe("after its activity is destroyed behind the image picker", () => {
    async function openPickerAndRecover(source, launchPicker) {
      launchPicker.mockReturnValue(new Promise(() => {}));
      await pressButton(t(`media.sources.${source}`));
      screen.unmount();
      writeCameraFile({ modifiedAt: Date.now() + 5000 });
      await launchApp(t("editor.steps.photos"));
      expect(reloadAppAsync).toHaveBeenCalledTimes(1);
      screen.unmount();
      await launchApp(t("editor.steps.photos"));
      expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    }

    test("reloads once and reopens with the camera's photo", async () => {
      await openPickerAndRecover("camera", launchCameraAsync);
      expect(await screen.findByText(t("media.photoNumber", { number: 1 }))).toBeOnTheScreen();
    });

    test("reloads once and asks for the gallery's pictures again", async () => {
      await openPickerAndRecover("gallery", launchImageLibraryAsync);
      expect(await screen.findByText(t("errors.capture_interrupted"))).toBeOnTheScreen();
    });
  });
});

test("Back asks before it closes a form that has no draft", async () => {
  await openRoute("/settings/payout");
  await typeText(t("settings.upiId"), "sample@ybl");
  await pressBack();
  await pressButton(t("common.keepEditing"));
  expect(screen.getByLabelText(t("settings.upiId"))).toHaveDisplayValue("sample@ybl");
});

test("two tolls that were typed as one amount are questioned", async () => {
  const start = { type: "start", tappedAt: NOW, odoStart: 1000 };
  await runAndRender(() => setRecords("bookings", [applyTripAction(BOOKING, start)]));
  await openRoute("/bookings/booking-1/end");
  await typeText(t("trip.odoEnd"), "1150");
  await typeText(t("trip.tolls"), "120,150");
  const label = t("trip.confirmCharges", { charges: 120_150 });
  expect(screen.getByRole("button", { name: label })).toBeOnTheScreen();
});
