import { DAY_MS } from "@/constants/time";
import { addVehicle, registerPartner } from "@/dev/seed/listings";
import { createPhone } from "../../support/identifiers";
import { getOutcome } from "../support/outcomes";
import {
  createEdit,
  decideLatestVersion,
  PLATE,
  REJECTION,
  setUpPartner,
  setUpVerifiedVehicle,
} from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";

let server, partner, buyer;

function listPlate(caller, documents) {
  return addVehicle(server, caller, { regNumber: PLATE, documents });
}

function releasePlate(requestId, reserveForPartnerId) {
  return server.callAsStaff("releasePlate", { requestId, plate: PLATE, reserveForPartnerId });
}

describe("a claim", () => {
  shareScenario(async () => {
    ({ server, partner } = await setUpPartner());
    buyer = await registerPartner(server, createPhone(), "solo");
    return server;
  });

  test("tells its holder which vehicle has the plate, however it is typed", async () => {
    const vehicleId = await listPlate(partner);
    await expect(addVehicle(server, partner, { regNumber: "ka-1 ab 1234" })).rejects.toMatchObject({
      code: "plate_already_listed",
      params: { vehicleId },
    });
  });

  test("tells another partner nothing about the holder", async () => {
    await listPlate(partner);
    const { code, params } = await listPlate(buyer).catch((error) => error);
    expect({ code, params }).toEqual({ code: "plate_taken", params: { plate: PLATE } });
  });

  test("ends when the holder corrects the plate", async () => {
    const vehicle = await server.getRecord("vehicles", await listPlate(partner));
    await partner.call(
      "saveVehicle",
      createEdit(vehicle, { details: { regNumber: "KA01AB1243" } }),
    );
    expect(await getOutcome(listPlate(buyer))).toBe("ok");
  });

  test("with no RC in review yields after 14 days, and its holder is told", async () => {
    const vehicleId = await listPlate(partner, { rc: null });
    server.advanceClock(14 * DAY_MS - 1);
    expect(await getOutcome(listPlate(buyer))).toBe("plate_taken");
    server.advanceClock(1);
    await listPlate(buyer);

    expect((await server.getRecord("vehicles", vehicleId)).holdsPlate).toBe(false);
    expect(await server.listNotifications(partner, "plate_lost")).toHaveLength(1);
  });

  test("counts the 14 days from the RC's rejection", async () => {
    const vehicleId = await listPlate(partner);
    server.advanceClock(20 * DAY_MS);
    await decideLatestVersion(server, vehicleId, "rc", REJECTION);
    expect(await getOutcome(listPlate(buyer))).toBe("plate_taken");
    server.advanceClock(14 * DAY_MS);
    expect(await getOutcome(listPlate(buyer))).toBe("ok");
  });

  test("with an RC in review never yields", async () => {
    await listPlate(partner);
    server.advanceClock(100 * DAY_MS);
    expect(await getOutcome(listPlate(buyer))).toBe("plate_taken");
  });

  test("with an approved RC never yields, even after the RC expires", async () => {
    await decideLatestVersion(server, await listPlate(partner), "rc");
    await server.advanceDays(400);
    expect(await getOutcome(listPlate(buyer))).toBe("plate_taken");
  });
});

describe("releasePlate", () => {
  let vehicleId, getVehicle;

  shareScenario(async () => {
    ({ server, partner, vehicleId, getVehicle } = await setUpVerifiedVehicle());
    buyer = await registerPartner(server, createPhone(), "solo");
    return server;
  });

  test("suspends the seller's vehicle and lets the buyer list it", async () => {
    await releasePlate("first");
    expect(await getVehicle()).toMatchObject({ status: "suspended", holdsPlate: false });
    expect(await getOutcome(listPlate(buyer))).toBe("ok");
  });

  test("reserves the plate for the named partner", async () => {
    await releasePlate("first", buyer.id);
    expect(await server.listNotifications(buyer, "plate_reserved")).toHaveLength(1);
    expect(await getOutcome(listPlate(partner))).toBe("plate_taken");
    expect(await getOutcome(listPlate(buyer))).toBe("ok");
  });

  test("keeps the buyer's claim when it is repeated or the seller deletes their vehicle", async () => {
    await releasePlate("first");
    const buyerVehicleId = await listPlate(buyer);
    await releasePlate("first");
    await partner.call("deleteVehicle", { vehicleId });
    expect((await server.getRecord("plates", PLATE)).vehicleId).toBe(buyerVehicleId);
  });

  test("is undone only by a reservation for the former holder", async () => {
    await releasePlate("first");
    await partner.call("saveVehicle", createEdit(await getVehicle()));
    expect((await getVehicle()).status).toBe("suspended");
    await releasePlate("second", partner.id);
    await partner.call("saveVehicle", createEdit(await getVehicle()));
    expect((await getVehicle()).status).toBe("verified");
  });

  test("changes nothing if the named partner does not exist", async () => {
    expect(await getOutcome(releasePlate("first", "unknown"))).toBe("not_found");
    expect((await getVehicle()).status).toBe("verified");
  });

  test("leaves no reservation after the named partner deletes their account", async () => {
    await releasePlate("first", buyer.id);
    await buyer.call("deleteAccount", {});
    expect(await server.getRecord("plates", PLATE)).toBeNull();
  });
});
