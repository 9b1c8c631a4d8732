import { DAY_MS } from "@/constants/time";
import { createAcceptedBooking, addConfirmedDriver, addDriver } from "@/dev/seed/bookings";
import { addVehicle, decidePendingVersions, registerPartner } from "@/dev/seed/listings";
import { createPhone, createPlate } from "../../support/identifiers";
import { createList, getOutcome } from "../support/outcomes";
import { callWithRequestId, recordTripAction, setUpAssignedBooking } from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";

const PHONE = "9000000010";

let scenario, server, partner, driver, bookingId, getBooking;

shareScenario(async () => {
  scenario = await setUpAssignedBooking();
  ({ server, partner, driver, bookingId, getBooking } = scenario);
  return server;
});

function inviteDriver(phone, fleet = partner) {
  return addDriver(server, fleet, { name: "Invited Driver", phone });
}

function answerInvitation(caller, isAccepted, fleet = partner) {
  return caller.call("answerInvitation", { partnerId: fleet.id, isAccepted });
}

function assignDriver(driverId, id = bookingId) {
  return callWithRequestId(partner, "assignDriver", { bookingId: id, driverId });
}

function getAccount({ id }) {
  return server.getRecord("accounts", id);
}

describe("addDriver", () => {
  test("gives the number an invitation and no role", async () => {
    const driverId = await inviteDriver(PHONE);
    expect(await getAccount(await server.signIn(PHONE))).toMatchObject({
      id: driverId,
      role: null,
      invitations: [{ partnerId: partner.id, fleetName: "Sample Travels" }],
    });
  });

  test("refuses an active driver's number and the owner's own", async () => {
    for (const { phone } of [driver, partner])
      expect(await getOutcome(inviteDriver(phone))).toBe("driver_exists");
  });

  test("is refused to a solo partner until they become a fleet", async () => {
    const solo = await registerPartner(server, createPhone(), "solo");
    expect(await getOutcome(inviteDriver(PHONE, solo))).toBe("forbidden");
    await solo.call("upgradeToFleet", { businessName: "Sample Cabs" });
    expect(await getOutcome(inviteDriver(PHONE, solo))).toBe("ok");
  });

  test("refuses a number with 20 unanswered invitations", async () => {
    const invitations = createList(20, (index) => ({
      partnerId: `fleet-${index}`,
      fleetName: "A",
    }));
    await server.mergeRecord("accounts", (await server.signIn(PHONE)).id, { invitations });
    expect(await getOutcome(inviteDriver(PHONE))).toBe("invitation_limit");
  });

  test("adds a removed driver again, unconfirmed", async () => {
    await partner.call("removeDriver", { driverId: driver.id });
    await inviteDriver(driver.phone);
    expect(await server.listRecords("drivers", { id: driver.id })).toMatchObject([
      { status: "active", isConfirmed: false },
    ]);
  });
});

describe("answerInvitation", () => {
  test("with yes makes the account a driver and tells the fleet", async () => {
    expect(await getAccount(driver)).toMatchObject({
      role: "driver",
      partnerId: partner.id,
      invitations: [],
    });
    expect(await server.listNotifications(partner, "driver_joined")).toHaveLength(1);
  });

  test("with no erases the licence that the fleet uploaded", async () => {
    const driverId = await inviteDriver(PHONE);
    await answerInvitation(await server.signIn(PHONE), false);
    expect(await server.listRecords("documents", { ownerId: driverId })).toEqual([]);
    expect(await getAccount({ id: driverId })).toMatchObject({ role: null, invitations: [] });
  });

  test("is refused after the fleet withdraws the invitation", async () => {
    await partner.call("removeDriver", { driverId: await inviteDriver(PHONE) });
    expect(await getOutcome(answerInvitation(await server.signIn(PHONE), true))).toBe("not_found");
  });

  test("is refused to another fleet's driver", async () => {
    const otherFleet = await registerPartner(server, createPhone(), "fleet");
    await inviteDriver(driver.phone, otherFleet);
    expect(await getOutcome(answerInvitation(driver, true, otherFleet))).toBe("already_in_fleet");
  });

  test("is refused to a partner with a vehicle", async () => {
    const solo = await registerPartner(server, PHONE, "solo");
    await addVehicle(server, solo, { regNumber: createPlate() });
    await inviteDriver(PHONE);
    expect(await getOutcome(answerInvitation(solo, true))).toBe("owns_vehicles");
  });

  test("lets a partner with no vehicles join, and be a partner again after leaving", async () => {
    const solo = await registerPartner(server, PHONE, "solo");
    await inviteDriver(PHONE);
    await answerInvitation(solo, true);
    expect(await getAccount(solo)).toMatchObject({ role: "driver", partnerId: partner.id });
    await solo.call("leaveFleet", {});
    expect(await getAccount(solo)).toMatchObject({ role: "partner", partnerId: solo.id });
  });
});

describe("assignDriver", () => {
  test("needs an approved licence, but no sign-in", async () => {
    const driverId = await inviteDriver(PHONE);
    expect(await getOutcome(assignDriver(driverId))).toBe("licence_not_valid");
    await decidePendingVersions(server, partner, driverId);
    await assignDriver(driverId);
    expect(await server.flushSms("assignment")).toContainEqual(
      expect.objectContaining({ phone: PHONE }),
    );
  });

  test("refuses a lapsed licence, without the job", async () => {
    const lapsingDriver = await addConfirmedDriver(server, partner, PHONE, "Sample Driver", 0);
    const laterId = await createAcceptedBooking(server, partner, scenario.vehicleId, {
      startAt: server.getNow() + 2 * DAY_MS,
    });
    server.setClock(1, 0);
    expect(await getOutcome(assignDriver(lapsingDriver.id, laterId))).toBe("licence_not_valid");
  });

  test("tells the former driver when the owner takes the trip", async () => {
    await assignDriver(partner.id);
    expect(await getBooking()).toMatchObject({ driverId: partner.id, driverName: "Sample Owner" });
    expect(await server.flushSms("cancellation")).toMatchObject([{ phone: driver.phone }]);
  });
});

describe.each([
  ["removeDriver", () => partner.call("removeDriver", { driverId: driver.id })],
  ["leaveFleet", () => driver.call("leaveFleet", {})],
])("%s", (_, endMembership) => {
  test("ends the role and returns future trips to accepted", async () => {
    await endMembership();
    expect(await getAccount(driver)).toMatchObject({ role: null, partnerId: null });
    expect(await getBooking()).toMatchObject({ status: "accepted", driverId: null });
  });

  test("is refused during a started trip", async () => {
    await recordTripAction(scenario, driver, "start");
    expect(await getOutcome(endMembership())).toBe("driver_on_trip");
  });
});

test("a removed driver gets an SMS for each trip that is no longer theirs", async () => {
  await partner.call("removeDriver", { driverId: driver.id });
  expect(await server.flushSms("cancellation")).toMatchObject([{ phone: driver.phone }]);
});

test("a driver who leaves gets no cancellation SMS", async () => {
  await driver.call("leaveFleet", {});
  expect(await server.flushSms("cancellation")).toEqual([]);
});

test("the owner cannot be removed as a driver", async () => {
  expect(await getOutcome(partner.call("removeDriver", { driverId: partner.id }))).toBe(
    "forbidden",
  );
});
