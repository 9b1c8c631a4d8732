import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "@/hooks/use-action";
import { Button } from "./button";
import { ErrorNotice } from "./notice";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface Props extends PropsWithChildren {
  label: string;
  /** States what will be lost. */
  message: string;
  action: Action;
  onDone?(): void;
  variant?: "danger" | "plain" | "secondary";
}

/** A button for a destructive action, which it runs only after a confirmation. */
export function ConfirmButton({
  label,
  message,
  action,
  onDone,
  variant = "danger",
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmAction(): Promise<void> {
    if (!(await action.run())) return;
    setIsOpen(false);
    onDone?.();
  }

  return (
    <>
      <Button label={label} variant={variant} onPress={() => setIsOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text>{message}</Text>
        {children}
        <ErrorNotice error={action.error} />
        <Button label={label} variant="danger" isBusy={action.isRunning} onPress={confirmAction} />
        <Button label={t("common.goBack")} variant="secondary" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
