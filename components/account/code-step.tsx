import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { SubmitButton } from "@/components/forms/submit-button";
import { TextField } from "@/components/forms/text-field";
import { Screen } from "@/components/layout/screen";
import { CallSupportButton } from "@/components/support/call-support-button";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { SECOND_MS } from "@/constants/time";
import { formatPhone } from "@/domain/identity";
import { otpSchema } from "@/domain/schemas/account";
import { useAction } from "@/hooks/use-action";
import { useClock } from "@/hooks/use-clock";
import { useSchemaForm } from "@/hooks/use-schema-form";
import type { SignIn } from "@/hooks/use-sign-in";

type Props = SignIn & { challenge: NonNullable<SignIn["challenge"]> };

const schema = v.object({ code: otpSchema });

function ResendButton({ challenge, requestCode }: Props): ReactNode {
  const { t } = useTranslation();
  const seconds = useClock((now) => Math.max(0, Math.ceil((challenge.resendAt - now) / SECOND_MS)));
  return (
    <Button
      label={seconds > 0 ? t("signIn.resendIn", { seconds }) : t("signIn.resend")}
      variant="secondary"
      disabled={seconds > 0}
      isBusy={requestCode.isRunning}
      onPress={() => requestCode.run(challenge.phone)}
    />
  );
}

export function CodeStep(props: Props): ReactNode {
  const { t } = useTranslation();
  const { challenge, requestCode, changePhone } = props;
  const form = useSchemaForm(schema, { code: "" });
  const verify = useAction(challenge.submitCode);
  return (
    <Screen
      title={t("signIn.codeTitle")}
      onBack={changePhone}
      footer={
        <SubmitButton
          pointsToErrors={false}
          form={form}
          label={t("signIn.verify")}
          onSubmit={({ code }) => verify.run(code)}
          error={verify.error}
        />
      }
    >
      <Text>{t("signIn.codeSent", { phone: formatPhone(challenge.phone) })}</Text>
      <TextField
        form={form}
        name="code"
        label={t("signIn.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorNotice error={requestCode.error} />
      <ResendButton {...props} />
      <Button label={t("signIn.changePhone")} variant="plain" onPress={changePhone} />
      <CallSupportButton />
    </Screen>
  );
}
