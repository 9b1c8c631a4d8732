import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SubmitButton } from "@/components/forms/submit-button";
import { Screen } from "@/components/layout/screen";
import { SignOutButton } from "@/components/settings/sign-out-button";
import { CallSupportButton } from "@/components/support/call-support-button";
import { Choices } from "@/components/ui/choices";
import { Notice } from "@/components/ui/notice";
import { Heading } from "@/components/ui/text";
import { useAccount } from "@/context/account-context";
import { createDraft } from "@/domain/drafts";
import { formatPhone } from "@/domain/identity";
import { type Profile, profileSchema } from "@/domain/schemas/account";
import { useDiscardDraft, useDraft, useDraftForm } from "@/hooks/use-draft";
import { useFunction } from "@/hooks/use-function";
import { useLanguage } from "@/hooks/use-language";
import { Invitations } from "./invitations";
import { ProfileFields } from "./profile-fields";

const ACCOUNT_TYPES = ["solo", "fleet", "driver"] as const;
type AccountType = (typeof ACCOUNT_TYPES)[number];

export function ProfileSetup(): ReactNode {
  const { t } = useTranslation();
  const { account } = useAccount();
  const [language] = useLanguage();
  const draft = useDraft(() => createDraft("profile", { type: "profile" }));
  const form = useDraftForm(draft, "profile", profileSchema, {
    type: "solo",
    name: "",
    businessName: "",
    city: "",
    state: "",
    language,
  });
  const [accountType, setAccountType] = useState<AccountType>(draft.forms.profile?.type ?? "solo");
  const createPartner = useFunction("createPartner");
  const discardDraft = useDiscardDraft(draft);

  function selectAccountType(type: AccountType): void {
    setAccountType(type);
    if (type !== "driver") form.setValue("type", type);
  }

  async function submitProfile(profile: Profile): Promise<void> {
    if (await createPartner.run(profile)) await discardDraft.run();
  }

  const submitButton = (
    <SubmitButton
      form={form}
      label={t("common.continue")}
      onSubmit={submitProfile}
      error={createPartner.error}
    />
  );
  return (
    <Screen
      title={t("profile.setupTitle")}
      level="root"
      footer={accountType !== "driver" && submitButton}
    >
      <Invitations />
      <Heading>{t("profile.type")}</Heading>
      <Choices
        label={t("profile.type")}
        options={ACCOUNT_TYPES}
        getOptionLabel={(type) => t(`profile.types.${type}`)}
        value={accountType}
        onChange={selectAccountType}
      />
      {accountType === "driver" ? (
        <Notice
          tone="pending"
          text={t("invitation.waiting", { phone: formatPhone(account.phone) })}
        />
      ) : (
        <ProfileFields form={form} />
      )}
      <CallSupportButton />
      <SignOutButton />
    </Screen>
  );
}
