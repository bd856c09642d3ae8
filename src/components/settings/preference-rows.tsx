import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ChoiceRow } from "../../design-system/molecules/choice-row";
import { SwitchRow } from "../../design-system/molecules/switch-row";
import { THEME_CHOICES } from "../../domain/ports/display";
import { LANGUAGE_CHOICES } from "../../domain/settings/preferences";
import { useApp } from "../../hooks/app-context";

const SWITCHES = [
  ["sounds", "volume-high"],
  ["haptics", "vibrate"],
  ["keepScreenOn", "cellphone"],
] as const;

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useApp();
  const settings = useStore(preferences.store);
  return (
    <>
      {SWITCHES.map(([name, glyph]) => (
        <SwitchRow
          key={name}
          glyph={glyph}
          title={t(`settings.${name}`)}
          on={settings[name]}
          onChange={(on) => preferences.change({ [name]: on })}
        />
      ))}
      <ChoiceRow
        glyph="theme-light-dark"
        title={t("settings.theme")}
        choices={THEME_CHOICES}
        chosen={settings.theme}
        labelOf={(theme) => t(`settings.themes.${theme}`)}
        onChoose={(theme) => preferences.change({ theme })}
      />
      <ChoiceRow
        glyph="translate"
        title={t("settings.language")}
        choices={LANGUAGE_CHOICES}
        chosen={settings.language}
        labelOf={(language) => t(`settings.languages.${language}`)}
        onChoose={(language) => preferences.change({ language })}
      />
    </>
  );
}
