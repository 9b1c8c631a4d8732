import sharp from "sharp";
import { createPdf, createSmallImage } from "../support/sample-files";
import { expect, test } from "./support/fixtures";
import { addFiles, addPage } from "./support/listing-steps";
import { createPartnerWithVehicle, findRecords, formatShownDay } from "./support/scenarios";

async function openDocumentForm(app, kind) {
  const { partner, vehicleId } = await createPartnerWithVehicle(app.server);
  await app.openAs(partner, `/documents/${vehicleId}/${kind}/send`);
  return partner;
}

/** Sends the open form and resolves to the stored version. */
async function sendForm(app, partner) {
  await app.tapButton("Send for review");
  const findVersions = () =>
    findRecords(app.server, "documents", { partnerId: partner.id, status: "under_review" });
  await expect.poll(findVersions).toHaveLength(1);
  return (await findVersions())[0];
}

async function readPageMetadata(partner, fileKey) {
  const { base64 } = await partner.call("downloadFileChunk", { fileKey, chunkIndex: 0 });
  return sharp(Buffer.from(base64, "base64")).metadata();
}

function createCanvas(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "white" } });
}

test("a sideways 50 MP photo is stored upright, small and without its location", async ({
  app,
}) => {
  const partner = await openDocumentForm(app, "fitness");
  const photo = createCanvas(8160, 6120)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "12/1 58/1 0/1" } })
    .withMetadata({ orientation: 6 });
  await addPage(app, {
    name: "sideways.jpg",
    mimeType: "image/jpeg",
    buffer: await photo.jpeg().toBuffer(),
  });
  await app.fillFields({ "Valid until": app.formatDay(400) });
  const metadata = await readPageMetadata(partner, (await sendForm(app, partner)).fileKey);
  expect(metadata).toMatchObject({ format: "jpeg", width: 1500, height: 2000 });
  expect(metadata.exif).toBeUndefined();
});

test("PNG screenshots can be rotated and reordered before sending", async ({ app, page }) => {
  const partner = await openDocumentForm(app, "fitness");
  const createScreenshot = async (width) => ({
    name: `${width}.png`,
    mimeType: "image/png",
    buffer: await createCanvas(width, 900).png().toBuffer(),
  });
  await addFiles(
    app,
    "Gallery",
    [await createScreenshot(400), await createScreenshot(500)],
    "Page 2",
  );
  await app.getText("Page 2").click();
  await app.tapButton("Rotate");
  await expect(page.getByRole("img", { name: "Page 2" }).last()).toHaveJSProperty(
    "naturalWidth",
    900,
  );
  await app.tapButton("Move earlier");
  await app.tapButton("Close");
  await app.fillFields({ "Valid until": app.formatDay(400) });
  const { pageKeys } = await sendForm(app, partner);
  expect(await Promise.all(pageKeys.map((key) => readPageMetadata(partner, key)))).toMatchObject([
    { format: "jpeg", width: 900, height: 500 },
    { format: "jpeg", width: 400, height: 900 },
  ]);
});

test("a PDF with no type or extension is accepted", async ({ app }) => {
  const partner = await openDocumentForm(app, "insurance");
  await addFiles(
    app,
    "PDF",
    { ...(await createPdf(1000, "DOC-0001")), mimeType: "application/octet-stream" },
    "PDF file",
  );
  await app.fillFields({ "Valid until": app.formatDay(400) });
  expect((await sendForm(app, partner)).fileKey).toMatch(/\.pdf$/);
});

test("a bad file is refused by name and cause, and the other pages stay", async ({ app }) => {
  await openDocumentForm(app, "insurance");
  const createBadImage = (name, text) => ({
    name,
    mimeType: "image/jpeg",
    buffer: Buffer.from(text),
  });
  await addFiles(
    app,
    "Gallery",
    [
      createBadImage("empty.jpg", ""),
      await createSmallImage(),
      createBadImage("broken.jpg", "text"),
    ],
    "Page 1",
  );
  await expect(app.getText(/^empty.jpg is empty/)).toBeVisible();
  await expect(app.getText(/^broken.jpg is not a picture we can read/)).toBeVisible();
  await app.pickFiles("PDF", {
    name: "letter.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("PK\x03\x04word/document.xml"),
  });
  await expect(app.getText(/^letter.pdf is not a real PDF/)).toBeVisible();
  await expect(app.getText(/^Page \d$/)).toHaveText(["Page 1"]);
});

test("a PDF past the limit is refused by name", async ({ app }) => {
  await openDocumentForm(app, "insurance");
  await app.pickFiles("PDF", {
    name: "scan.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.alloc(11_000_000, "%PDF-"),
  });
  await expect(app.getText(/^scan.pdf is larger than 10 MB/)).toBeVisible();
});

test("a date is read back, questioned when far off, and refused when past", async ({
  app,
  server,
}) => {
  await openDocumentForm(app, "insurance");
  await app.fillFields({ "Valid until": app.formatDay(364).replaceAll("/", "") });
  await expect(app.getText(`${formatShownDay(server, 364)}, in 12 months`)).toBeVisible();
  await app.fillFields({ "Valid until": app.formatDay(3000) });
  await expect(app.getText(/further away than usual/)).toBeVisible();
  await app.fillFields({ "Valid until": app.formatDay(-1) });
  await app.tapButton("Send for review");
  await expect(
    app.getText(`This paper expired on ${formatShownDay(server, -1)}. Send the renewed one.`),
  ).toBeVisible();
});

test("a permit kind that may not allow hire is sent with a warning, and ends with its authorisation", async ({
  app,
  server,
}) => {
  const partner = await openDocumentForm(app, "permit");
  await addPage(app);
  await app.selectOption("Kind of permit", "Stage carriage");
  await expect(app.getText(/may not allow hire/)).toBeVisible();
  await app.fillFields({
    "Valid until": app.formatDay(1500),
    "Yearly authorisation until (if it has one)": app.formatDay(200),
  });
  expect(await sendForm(app, partner)).toMatchObject({
    permitKind: "stage_carriage",
    expiryDate: server.getDay(200),
  });
});

test("an exemption claim needs no input and reuses the RC's pages", async ({ app, server }) => {
  const partner = await openDocumentForm(app, "permit");
  await app.getSwitch("Permit exempt (electric)").click();
  const [rc] = await findRecords(server, "documents", { partnerId: partner.id, kind: "rc" });
  expect(await sendForm(app, partner)).toMatchObject({
    validityBasis: "permit_exempt",
    pageKeys: rc.pageKeys,
  });
});
