import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "@/constants/time";
import { RETRY_DELAY_MS, SNAPSHOT_TIMEOUT_MS } from "@/services/live/live-lists";
import { getDocsFromServer, setRecords, stallConnection } from "../fakes/firestore";
import { server } from "../fakes/functions-server";
import { writeImageFile } from "../fakes/images";
import { setConnected } from "../fakes/network";
import { notifications, tapNotification } from "../fakes/notifications";
import { launchCameraAsync } from "../fakes/pickers";
import {
  launchApp,
  openRoute,
  pressButton,
  runAndRender,
  signInAsPartner,
  t,
  typeText,
} from "../support/app";
import { VERSIONS } from "../support/records";
import { listCallNames } from "../support/session";

const RENEW_LABEL = t("document.actions.renew", { kind: "insurance" });

beforeEach(signInAsPartner);

async function fillRenewal() {
  await pressButton(RENEW_LABEL);
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: writeImageFile() }] });
  await pressButton(t("media.sources.camera"));
  await typeText(t("documentForm.expiryDate"), "31/03/2028");
}

describe("a renewal that was sent offline", () => {
  const listReminders = () =>
    notifications.scheduled.filter(({ content }) => content.body === t("sync.reminder"));

  beforeEach(async () => {
    await launchApp();
    await fillRenewal();
    await runAndRender(() => setConnected(false));
    await pressButton(t("documentForm.send"));
  });

  test("is recalled after an hour and at 09:00 on three mornings", () => {
    expect(listReminders().map(({ trigger }) => trigger.date)).toEqual([
      Date.now() + HOUR_MS,
      ...["11", "12", "13"].map((day) => Date.parse(`2027-03-${day}T09:00+05:30`)),
    ]);
  });

  test("has a reminder that opens the unsent work", async () => {
    await runAndRender(() => tapNotification(listReminders()[0]));
    expect(await screen.findByRole("heading", { name: t("sync.title") })).toBeOnTheScreen();
  });

  test("has no reminder once the server has it", async () => {
    await runAndRender(() => setConnected(true));
    await runAndRender();
    expect(listReminders()).toEqual([]);
  });
});

describe("after the query that confirms a sent renewal fails", () => {
  beforeEach(async () => {
    await launchApp();
    await fillRenewal();
    getDocsFromServer.mockRejectedValueOnce({ code: "resource-exhausted" });
    await pressButton(t("documentForm.send"));
    await openRoute("/documents/vehicle-1/insurance");
    expect(screen.getByTestId("queue-item")).toBeOnTheScreen();
  });

  test("the delivered version replaces the pending card", async () => {
    const [{ input }] = server.appliedCalls;
    const version = { ...VERSIONS[0], ...input.document, status: "under_review", decisions: [] };
    await runAndRender(() => setRecords("documents", [...VERSIONS, version]));
    expect(screen.queryByTestId("queue-item")).toBeNull();
  });

  test("a retry removes the pending card", async () => {
    await runAndRender(undefined, RETRY_DELAY_MS);
    await runAndRender();
    expect(screen.queryByTestId("queue-item")).toBeNull();
  });
});

describe("while the listeners are stalled", () => {
  test("a start of the app says that it is offline after the timeout", async () => {
    await launchApp();
    screen.unmount();
    stallConnection();
    await launchApp();
    await runAndRender(undefined, SNAPSHOT_TIMEOUT_MS);
    expect(screen.getByText(t("sync.offline"))).toBeOnTheScreen();
  });

  test("the renewal form opens after the timeout", async () => {
    await launchApp();
    stallConnection();
    await pressButton(RENEW_LABEL);
    await runAndRender(undefined, SNAPSHOT_TIMEOUT_MS);
    expect(screen.getByLabelText(t("documentForm.expiryDate"))).toBeOnTheScreen();
  });

  test("an acknowledged renewal stays pending until they continue", async () => {
    await launchApp();
    await fillRenewal();
    const resumeConnection = stallConnection();
    await pressButton(t("documentForm.send"));
    await runAndRender(undefined, SNAPSHOT_TIMEOUT_MS);
    expect(listCallNames(server.appliedCalls)).toEqual(["submitDocument"]);
    expect(screen.getByText(t("sync.pending"))).toBeOnTheScreen();
    await runAndRender(resumeConnection);
    expect(screen.queryByText(t("sync.pending"))).toBeNull();
  });

  test("a trip with an acknowledged Start is listed as ongoing", async () => {
    await launchApp();
    await openRoute("/bookings/booking-1");
    stallConnection();
    await pressButton(t("trip.steps.start"));
    await typeText(t("trip.odoStart"), "1000");
    await pressButton(t("trip.steps.start"));
    expect(listCallNames(server.appliedCalls)).toEqual(["start"]);
    await openRoute("/bookings");
    await pressButton(t("bookings.phases.ongoing"), "radio");
    expect(screen.getByTestId("booking-card")).toBeOnTheScreen();
  });
});
