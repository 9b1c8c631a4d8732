import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProfileFields } from "@/components/account/profile-fields";
import { FormScreen } from "@/components/forms/form-screen";
import { usePartner } from "@/context/account-context";
import { profileSchema } from "@/domain/schemas/account";
import { useUpdateProfile } from "@/hooks/use-profile";
import { useSchemaForm } from "@/hooks/use-schema-form";

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  const { type, name, businessName, city, state, language } = usePartner();
  const form = useSchemaForm(profileSchema, {
    type,
    name,
    businessName: businessName ?? "",
    city,
    state,
    language,
  });
  const update = useUpdateProfile();
  return (
    <FormScreen
      title={t("profile.title")}
      form={form}
      onSubmit={({ type, ...fields }) => update.run(fields)}
      error={update.error}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
