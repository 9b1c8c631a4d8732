import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { Text } from "@/components/ui/text";
import { usePartner } from "@/context/account-context";
import { upiSchema } from "@/domain/schemas/account";
import { useUpdateProfile } from "@/hooks/use-profile";
import { useSchemaForm } from "@/hooks/use-schema-form";

const schema = v.object({ upiId: upiSchema });

export default function PayoutRoute(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { upiId: usePartner().upiId ?? "" });
  const update = useUpdateProfile();
  return (
    <FormScreen title={t("settings.payout")} form={form} onSubmit={update.run} error={update.error}>
      <Text color="secondary">{t("settings.payoutText")}</Text>
      <TextField
        form={form}
        name="upiId"
        label={t("settings.upiId")}
        placeholder="name@bank"
        inputMode="email"
        autoCapitalize="none"
      />
    </FormScreen>
  );
}
