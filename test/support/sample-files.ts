import { randomBytes } from "node:crypto";
import { PDFDocument } from "pdf-lib";
import sharp from "sharp";
import { drawPage, drawVehicle } from "@/dev/seed/sample-images";

const SMALL_PRINT =
  "SAMPLE policy 3001/0042 is valid from 08/01/2027 to midnight of 07/01/2028 subject to clause 6(b).";

/** Adds a phone sensor's noise, which makes a photo expensive to compress. */
function addNoise(image, width, height) {
  const noise = {
    create: { width, height, channels: 3, noise: { type: "gaussian", mean: 128, sigma: 14 } },
  };
  return sharp(image)
    .resize(width, height)
    .composite([{ input: noise, blend: "hard-light" }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** A 12 MP photo of an A4 page, with print from 6 to 10 points. */
export async function createLargePage(name = "page.jpg") {
  const pixelsPerPoint = 3800 / 842;
  const lines = Array.from({ length: 42 }, (_, index) => {
    const points = [6, 8, 10][index % 3];
    return `<text x="330" y="${330 + index * 82}" font-size="${points * pixelsPerPoint}">${points} pt: ${SMALL_PRINT}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="4000" font-family="sans-serif" fill="#26221e">
    <rect width="3000" height="4000" fill="#5a4632"/>
    <g transform="rotate(1 1500 2000)"><rect x="156" y="100" width="2687" height="3800" fill="#ddd8cc"/>${lines.join("")}</g></svg>`;
  return { name, mimeType: "image/jpeg", buffer: await addNoise(Buffer.from(svg), 3000, 4000) };
}

/** A 12 MP photo of a vehicle. */
export async function createLargePhoto(name = "vehicle.jpg") {
  const image = await drawVehicle({ regNumber: "DL01RTB1234", seats: 4 }, 4000);
  return { name, mimeType: "image/jpeg", buffer: await addNoise(image, 4000, 3000) };
}

export async function createSmallImage(name = "page.jpg") {
  return { name, mimeType: "image/jpeg", buffer: Buffer.from(await drawPage([name])) };
}

/** A valid PDF of a little over `byteCount` bytes. */
export async function createPdf(byteCount, name = "policy.pdf") {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText("SAMPLE policy", { x: 50, y: 700 });
  await pdf.attach(new Uint8Array(randomBytes(byteCount)), "padding.bin");
  return { name, mimeType: "application/pdf", buffer: Buffer.from(await pdf.save()) };
}
