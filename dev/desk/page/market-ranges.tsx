import type { ReactNode } from "react";
import { FARE_FIELDS, type MarketRangeInput, SERVICE_TYPES } from "@/types/fares";
import { VEHICLE_CATEGORIES } from "@/types/vehicles";
import { callAsStaff } from "./api";
import { ActionForm, Field, type Fields } from "./controls";

function setMarketRange({ min, max, ...fields }: Fields): Promise<unknown> {
  const range = { ...fields, min: Number(min), max: Number(max) } as MarketRangeInput;
  return callAsStaff("setMarketRanges", { ranges: [range] });
}

export function MarketRanges(): ReactNode {
  return (
    <ActionForm label="Set range" onSubmit={setMarketRange}>
      <Field name="category" label="Category" options={VEHICLE_CATEGORIES} />
      <Field name="type" label="Service" options={SERVICE_TYPES} />
      <Field name="field" label="Field" options={FARE_FIELDS} />
      <Field name="min" label="Minimum" />
      <Field name="max" label="Maximum" />
    </ActionForm>
  );
}
