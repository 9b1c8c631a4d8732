import sharp from "sharp";
import { formatPlate } from "@/domain/plate";
import type { VehicleDetails } from "@/types/vehicles";

const BODY_COLORS = ["#f1f5f9", "#cbd5e1", "#93c5fd", "#fca5a5", "#fdba74"];
const CAR_SHAPE = `<path d="M70 330v-55l85-22 62-75h200l72 75 81 22v55z" fill="currentColor"/>
  <path d="M182 253l46-58h82v58zM326 253v-58h82l54 58z" fill="#1e293b"/>`;
const BUS_SHAPE = `<rect x="70" y="150" width="500" height="180" rx="26" fill="currentColor"/>
  <path d="M95 210h455" stroke="#1e293b" stroke-width="62" stroke-dasharray="78 15"/>`;

/** The tests draw the same few pages many times. */
const pagesBySvg = new Map<string, Promise<Uint8Array>>();

function renderJpeg(svg: string, width: number): Promise<Uint8Array> {
  return sharp(Buffer.from(svg)).resize({ width }).jpeg({ quality: 70 }).toBuffer();
}

function escapeXml(text: string): string {
  return text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function drawVehicle(
  { regNumber, seats }: VehicleDetails,
  width: number,
): Promise<Uint8Array> {
  const color = BODY_COLORS[Number(regNumber.slice(-1)) % BODY_COLORS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="560" color="${color}" font-family="sans-serif" font-weight="bold" text-anchor="middle">
    <rect width="640" height="560" fill="#5b7fa6"/><rect y="350" width="640" height="210" fill="#374151"/>
    ${seats > 8 ? BUS_SHAPE : CAR_SHAPE}
    <g fill="#9ca3af" stroke="#111827" stroke-width="22"><circle cx="180" cy="332" r="30"/><circle cx="465" cy="332" r="30"/></g>
    <rect x="170" y="420" width="300" height="58" rx="8" fill="#ffd60a"/><text x="320" y="461" font-size="32">${formatPlate(regNumber)}</text>
    <text x="320" y="100" font-size="64" fill="#fff">SAMPLE</text></svg>`;
  return renderJpeg(svg, width);
}

export function drawPage(lines: string[]): Promise<Uint8Array> {
  const rows = lines.map(
    (line, index) =>
      `<text x="50" y="${100 + index * 50}" font-size="26">${escapeXml(line)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="850" font-family="sans-serif">
    <rect width="600" height="850" fill="#faf7ef"/>${rows.join("")}
    <text x="70" y="600" font-size="110" font-weight="bold" fill="#dc2626" opacity=".4">SAMPLE</text></svg>`;
  const page = pagesBySvg.get(svg) ?? renderJpeg(svg, 600);
  pagesBySvg.set(svg, page);
  return page;
}
