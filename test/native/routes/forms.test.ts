import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { writeImageFile } from "../fakes/images";
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from "../fakes/pickers";
import {
  launchApp,
  openRoute,
  pressAndroidBack,
  pressButton,
  signInAsPartner,
  t,
  typeText,
} from "../support/app";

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

  test("reopens with the photo after the app is killed behind the camera", async () => {
    launchCameraAsync.mockReturnValue(new Promise(() => {}));
    await pressButton(t("media.sources.camera"));
    screen.unmount();
    getPendingResultAsync.mockResolvedValue({ assets: [{ uri: writeImageFile() }] });
    await launchApp(t("editor.steps.photos"));
    expect(await screen.findByText(t("media.photoNumber", { number: 1 }))).toBeOnTheScreen();
  });
});

test("Back asks before it closes a form that has no draft", async () => {
  await openRoute("/settings/payout");
  await typeText(t("settings.upiId"), "sample@ybl");
  await pressBack();
  await pressButton(t("common.keepEditing"));
  expect(screen.getByLabelText(t("settings.upiId"))).toHaveDisplayValue("sample@ybl");
});
