import { DAY_MS, HOUR_MS } from "@/constants/time";
import { completeTrip, requestBooking } from "@/dev/seed/bookings";
import { uploadPage } from "@/dev/seed/listings";
import { setStaffRole } from "@/functions/accounts/staff-role";
import { getOutcome } from "../support/outcomes";
import { callWithRequestId, PLATE, setUpAssignedBooking } from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";
import { START_TIME, takeLoggedFailures } from "../support/test-server";
import { storeTicket } from "../support/tickets";

let server, partner, driver, vehicleId, bookingId, getBooking;

shareScenario(async () => {
  ({ server, partner, driver, vehicleId, bookingId, getBooking } = await setUpAssignedBooking({
    licenceDays: 20,
  }));
  return server;
});

async function listCollectionNames() {
  return (await server.ports.firestore.listCollections()).map(({ id }) => id).sort();
}

test("createPartner refuses a fleet with no business name", async () => {
  const caller = await server.signIn("9000000010");
  const profile = {
    type: "fleet",
    name: "A",
    businessName: "",
    city: "B",
    state: "KA",
    language: "en",
  };
  await expect(caller.call("createPartner", profile)).rejects.toMatchObject({
    params: { field: "businessName" },
  });
});

describe("the staff role", () => {
  test("ends at once when it is revoked", async () => {
    const staff = await server.getStaff();
    await setStaffRole(server.ports.database, staff.phone, false, server.getNow());
    expect(await getOutcome(staff.call("listReviewQueue", {}))).toBe("forbidden");
  });

  test("cannot be revoked from a mistyped number", async () => {
    await expect(
      setStaffRole(server.ports.database, "9000000010", false, server.getNow()),
    ).rejects.toThrow("is not staff");
  });

  test("cannot be granted to a partner", async () => {
    await expect(
      setStaffRole(server.ports.database, partner.phone, true, server.getNow()),
    ).rejects.toThrow("one role at a time");
  });
});

test("deleteAccount names the bookings that block it", async () => {
  await expect(partner.call("deleteAccount", {})).rejects.toMatchObject({
    code: "bookings_block_deletion",
    params: { bookingCount: 1, startAt: START_TIME + HOUR_MS },
  });
});

describe("a partner's deletion", () => {
  const REMAINING_COLLECTIONS = [
    "accounts",
    "bookings",
    "marketRanges",
    "phoneNumbers",
    "rateLimits",
    "requestReceipts",
  ];

  beforeEach(async () => {
    await completeTrip(driver, bookingId, server.getNow());
    await requestBooking(server, vehicleId, { startAt: START_TIME + DAY_MS });
    await storeTicket(server, partner);
    await uploadPage(partner);
  });

  test("leaves no personal data in any record", async () => {
    await partner.call("deleteAccount", {});
    expect(await listCollectionNames()).toEqual(REMAINING_COLLECTIONS);
    const stored = JSON.stringify(Object.values(await server.exportRecords()));
    for (const value of [partner.id, partner.phone, PLATE, "Sample", "Bengaluru"])
      expect(stored).not.toContain(value);
  });

  test("keeps only completed bookings, with their amounts", async () => {
    await partner.call("deleteAccount", {});
    expect(await server.listRecords("bookings")).toMatchObject([
      { id: bookingId, finalAmount: 2542, partnerId: "" },
    ]);
  });

  test("frees the number and the fleet's drivers", async () => {
    await partner.call("deleteAccount", {});
    expect((await server.signIn(partner.phone)).id).not.toBe(partner.id);
    expect(await server.getRecord("accounts", driver.id)).toMatchObject({
      role: null,
      partnerId: null,
    });
  });

  test("deletes the Firebase Auth user", async () => {
    await server.ports.auth.createUser({ uid: partner.id });
    await partner.call("deleteAccount", {});
    await expect(server.ports.auth.getUser(partner.id)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });

  test("is finished by the job after an interruption", async () => {
    jest.spyOn(server.ports.database, "queryPage").mockRejectedValueOnce(new Error("unavailable"));
    await partner.call("deleteAccount", {});
    expect(takeLoggedFailures()).toHaveLength(1);
    expect(await getOutcome(requestBooking(server, vehicleId))).toBe("vehicle_not_verified");

    await server.runJob("eraseDeletedAccounts");
    expect(await listCollectionNames()).toEqual(REMAINING_COLLECTIONS);
  });
});

describe("a driver's deletion", () => {
  test("removes their name from the fleet's bookings and erases their licence", async () => {
    await completeTrip(driver, bookingId, server.getNow());
    await driver.call("deleteAccount", {});
    expect(await getBooking()).toMatchObject({
      partnerId: partner.id,
      driverId: null,
      driverName: null,
    });
    expect(await server.listRecords("documents", { ownerId: driver.id })).toEqual([]);
    expect(JSON.stringify(await server.exportRecords())).not.toContain(driver.phone);
  });

  test("is reported to the fleet", async () => {
    await callWithRequestId(partner, "assignDriver", { bookingId, driverId: partner.id });
    await driver.call("deleteAccount", {});
    expect(await server.listNotifications(partner, "driver_left")).toHaveLength(1);
  });
});
