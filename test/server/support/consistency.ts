import { countValues } from "./outcomes";

function selectCollection(recordsByPath, collection) {
  return Object.entries(recordsByPath)
    .filter(([path]) => path.startsWith(`${collection}/`))
    .map(([path, record]) => ({ ...record, key: path.slice(collection.length + 1) }));
}

/** Asserts that the counts, plate claims and file usage agree with the vehicles and documents. */
export async function expectConsistentRecords(server) {
  const records = await server.exportRecords();
  const [vehicles, documents, files, plates, counts] = [
    "vehicles",
    "documents",
    "files",
    "plates",
    "vehicleCounts",
  ].map((collection) => selectCollection(records, collection));

  for (const { id, key, partnerId, ...levels } of counts) {
    const ownVehicles = vehicles.filter((vehicle) => vehicle.partnerId === partnerId);
    const nonZeroLevels = Object.entries(levels).filter(([, count]) => count !== 0);
    expect(Object.fromEntries(nonZeroLevels)).toEqual(
      countValues(ownVehicles.map(({ urgency }) => urgency)),
    );
  }

  const holders = vehicles.filter(({ holdsPlate }) => holdsPlate);
  expect(plates.map(({ key, vehicleId }) => `${key} ${vehicleId}`).sort()).toEqual(
    holders.map(({ regNumber, id }) => `${regNumber} ${id}`).sort(),
  );

  const photoKeys = vehicles.flatMap((vehicle) => vehicle.photoKeys);
  const referencedKeys = new Set([
    ...documents.flatMap(({ pageKeys }) => pageKeys),
    ...photoKeys,
    ...photoKeys.map((key) => key.replace(".jpg", "-thumbnail.jpg")),
  ]);
  const retainedKeys = files.filter(({ eraseOn }) => eraseOn === null).map(({ id }) => id);
  expect(retainedKeys.sort()).toEqual([...referencedKeys].sort());
}
