import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/forms/choice-field";
import { TextField } from "@/components/forms/text-field";
import { STATE_CODES } from "@/constants/states";
import type { Profile } from "@/domain/schemas/account";
import type { Form } from "@/hooks/use-schema-form";
import type { ProfileValues } from "@/types/drafts";

export function ProfileFields({ form }: { form: Form<ProfileValues, Profile> }): ReactNode {
  const { t } = useTranslation();
  const type = useWatch({ control: form.control, name: "type" });
  const states = [...STATE_CODES].sort((left, right) =>
    t(`states.${left}`) < t(`states.${right}`) ? -1 : 1,
  );
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("profile.name")}
        hint={t("profile.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
      />
      {type === "fleet" && (
        <TextField
          form={form}
          name="businessName"
          label={t("profile.businessName")}
          autoCapitalize="words"
        />
      )}
      <TextField form={form} name="city" label={t("profile.city")} autoCapitalize="words" />
      <SelectField
        form={form}
        name="state"
        label={t("profile.state")}
        options={states}
        getOptionLabel={(state) => t(`states.${state}`)}
      />
    </>
  );
}
