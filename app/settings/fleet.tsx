import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { Text } from "@/components/ui/text";
import { nameSchema } from "@/domain/schemas/fields";
import { useFunction } from "@/hooks/use-function";
import { useSchemaForm } from "@/hooks/use-schema-form";

const schema = v.object({ businessName: nameSchema });

export default function BecomeFleetRoute(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { businessName: "" });
  const upgrade = useFunction("upgradeToFleet");
  return (
    <FormScreen
      title={t("settings.becomeFleet")}
      form={form}
      onSubmit={upgrade.run}
      error={upgrade.error}
    >
      <Text color="secondary">{t("settings.becomeFleetText")}</Text>
      <TextField
        form={form}
        name="businessName"
        label={t("profile.businessName")}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
