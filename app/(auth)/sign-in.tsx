import type { ReactNode } from "react";
import * as v from "valibot";
import { CodeStep } from "@/components/account/code-step";
import { PhoneStep } from "@/components/account/phone-step";
import { phoneSchema } from "@/domain/schemas/fields";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useSignIn } from "@/hooks/use-sign-in";

const schema = v.object({ phone: phoneSchema });

export default function SignInRoute(): ReactNode {
  const signIn = useSignIn();
  const phoneForm = useSchemaForm(schema, { phone: "" });
  const { challenge } = signIn;
  if (!challenge) return <PhoneStep {...signIn} form={phoneForm} />;
  return <CodeStep key={challenge.resendAt} {...signIn} challenge={challenge} />;
}
