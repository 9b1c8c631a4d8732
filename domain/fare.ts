import type { Bill, BillLine, Rates, TripUsage } from "../types/fares";

const PAISE_PER_RUPEE = 100;

function toPaise(rupees: number): number {
  return Math.round(rupees * PAISE_PER_RUPEE);
}

function createLine(kind: BillLine["kind"], quantity: number, rate: number): BillLine {
  return { kind, quantity, rate, amount: (quantity * toPaise(rate)) / PAISE_PER_RUPEE };
}

function listFareLines(rates: Rates, { km, quotedKm, minutes, days }: TripUsage): BillLine[] {
  if (rates.type === "hourly") {
    const extraHours = Math.max(0, Math.ceil(minutes / 60 - rates.packageHours));
    return [
      createLine("package", 1, rates.packageFare),
      createLine("extra_hours", extraHours, rates.extraHourRate),
      createLine("extra_km", Math.max(0, km - rates.packageKm), rates.extraKmRate),
    ];
  }

  const minimumKm = rates.type === "one_way" ? rates.minKm : rates.minKmPerDay * days;
  if (km < minimumKm) return [createLine("minimum_distance", minimumKm, rates.perKmRate)];

  const extraKm = Math.max(0, km - Math.max(quotedKm, minimumKm));
  return [
    createLine("distance", km - extraKm, rates.perKmRate),
    createLine("extra_km", extraKm, rates.extraKmRate),
  ];
}

/** Sums the lines in paise and rounds once, half up, to a rupee. The lines add up to `total`. */
export function computeBill(rates: Rates, usage: TripUsage): Bill {
  const charges = [
    ...listFareLines(rates, usage),
    createLine("tolls", 1, usage.tolls),
    createLine("interstate_tax", 1, usage.interstateTax),
  ];
  const totalPaise = charges.reduce((sum, line) => sum + toPaise(line.amount), 0);
  const total = Math.round(totalPaise / PAISE_PER_RUPEE);
  const rounding = createLine("rounding", 1, (toPaise(total) - totalPaise) / PAISE_PER_RUPEE);
  return { lines: [...charges, rounding].filter((line) => line.amount !== 0), total };
}
