import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { LoadScreen } from "@/components/layout/load-status";
import { Notice } from "@/components/ui/notice";
import { Plate } from "@/components/ui/plate";
import { Caption } from "@/components/ui/text";
import { formatNumber, formatRupees } from "@/domain/format";
import {
  createFareFormValues,
  FARE_FIELDS_BY_SERVICE,
  findMarketRange,
  isRupeeField,
  listRangeViolations,
} from "@/domain/offers";
import { encodeMessage } from "@/domain/schemas/fields";
import { ratesSchema } from "@/domain/schemas/rates";
import { useFunction } from "@/hooks/use-function";
import { type FareSetup, useFareSetup } from "@/hooks/use-offers";
import { useSchemaForm } from "@/hooks/use-schema-form";
import type { FareField, MarketRange, Rates, ServiceType } from "@/types/fares";
import type { Vehicle } from "@/types/vehicles";

interface Props {
  vehicle: Vehicle;
  type: ServiceType;
}

function describeRange(t: TFunction, field: FareField, range: MarketRange | null): string {
  if (!range) return t("errors.range_missing", { field });
  const formatValue = isRupeeField(field) ? formatRupees : formatNumber;
  return t("fares.range", { min: formatValue(range.min), max: formatValue(range.max) });
}

function FareForm({ vehicle, type, ranges, initialOffer }: Props & FareSetup): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(ratesSchema, createFareFormValues(type, initialOffer));
  const saveOffer = useFunction("saveOffer");

  async function saveRates(rates: Rates): Promise<boolean> {
    // A blank extra rate follows the per-km rate, so it is reported only when that one is valid.
    const violations = listRangeViolations(rates, ranges).filter(
      ({ field }, index) => index === 0 || form.getValues(field) !== "",
    );
    for (const { field, range } of violations) {
      form.setError(field, {
        message: encodeMessage(range ? "outside_market_range" : "no_market_range"),
      });
    }
    return violations.length === 0 && saveOffer.run({ vehicleId: vehicle.id, rates });
  }

  return (
    <FormScreen
      title={t(`services.${type}`)}
      form={form}
      onSubmit={saveRates}
      error={saveOffer.error}
    >
      <Plate plate={vehicle.regNumber} />
      {initialOffer && initialOffer.vehicleId !== vehicle.id && (
        <Notice tone="neutral" text={t("fares.copied")} />
      )}
      {FARE_FIELDS_BY_SERVICE[type].map((field) => (
        <TextField
          key={field}
          form={form}
          name={field}
          label={t(`fareFields.${field}`)}
          hint={describeRange(t, field, findMarketRange(ranges, type, field))}
          placeholder={
            field === "extraKmRate" && type !== "hourly" ? t("fares.sameRate") : undefined
          }
          inputMode={isRupeeField(field) ? "decimal" : "numeric"}
        />
      ))}
      <Caption>{`${t("fares.included")} ${t("fares.extras")}`}</Caption>
    </FormScreen>
  );
}

export function FareEditor(props: Props): ReactNode {
  const { t } = useTranslation();
  const setup = useFareSetup(props.vehicle, props.type);
  if (!setup.record) return <LoadScreen title={t(`services.${props.type}`)} state={setup} />;
  return <FareForm {...props} {...setup.record} />;
}
