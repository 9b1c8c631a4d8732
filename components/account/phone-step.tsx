import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SubmitButton } from "@/components/forms/submit-button";
import { TextField } from "@/components/forms/text-field";
import { Screen } from "@/components/layout/screen";
import { CallSupportButton } from "@/components/support/call-support-button";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { Form } from "@/hooks/use-schema-form";
import type { SignIn } from "@/hooks/use-sign-in";
import { LanguageChoices } from "./language-choices";

interface Props extends SignIn {
  form: Form<{ phone: string }, { phone: string }>;
}

export function PhoneStep({ form, requestCode, enterExistingCode }: Props): ReactNode {
  const { t } = useTranslation();
  const submitButton = (
    <SubmitButton
      pointsToErrors={false}
      form={form}
      label={t("signIn.sendCode")}
      onSubmit={({ phone }) => requestCode.run(phone)}
      error={requestCode.error}
    />
  );
  return (
    <Screen title={t("common.appName")} level="root" footer={submitButton}>
      <Image
        source={require("@/assets/logo.png")}
        accessibilityLabel={t("common.appName")}
        contentFit="contain"
        style={styles.logo}
      />
      <Text variant="display" role="heading">
        {t("signIn.headline")}
      </Text>
      <Text color="secondary">{t("signIn.intro")}</Text>
      <LanguageChoices />
      <TextField
        form={form}
        name="phone"
        label={t("signIn.phone")}
        hint={t("signIn.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
      />
      <Button
        label={t("signIn.haveCode")}
        variant="plain"
        onPress={form.handleSubmit(({ phone }) => enterExistingCode(phone))}
      />
      <CallSupportButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 176, height: 72 },
});
