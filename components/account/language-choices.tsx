import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "@/components/ui/choices";
import { DICTIONARIES } from "@/constants/translations";
import { useLanguage } from "@/hooks/use-language";
import { LANGUAGES } from "@/types/common";

export function LanguageChoices(): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useLanguage();
  return (
    <Choices
      label={t("settings.language")}
      options={LANGUAGES}
      getOptionLabel={(option) => DICTIONARIES[option].common.languageName}
      value={language}
      onChange={setLanguage}
    />
  );
}
