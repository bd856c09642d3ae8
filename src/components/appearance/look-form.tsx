import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { ActionButton } from "../../design-system/atoms/action-button";
import { ListRow } from "../../design-system/molecules/list-row";
import { SectionLabel } from "../../design-system/molecules/section-label";
import { TextField } from "../../design-system/molecules/text-field";
import { useOverlays } from "../../design-system/overlay/overlays";
import { SIZE } from "../../design-system/tokens/measures";
import { LABEL_LIMIT } from "../../domain/layout/label";
import type { ButtonLook, PanelButton } from "../../domain/layout/resolve-panel";
import { useApp } from "../../hooks/app-context";
import { ICON_GLYPHS } from "../../presentation/icon-glyphs";
import { askQuestion } from "../shared/question-sheet";
import { SubPage } from "../shared/sub-page";
import { ChannelPicker, channelWords } from "./channel-picker";
import { ColourPicker } from "./colour-picker";
import { IconPicker } from "./icon-picker";
import { LookPreview } from "./look-preview";
import { useLookDraft } from "./use-look-draft";

/** Leaves room under the focused field for its error. */
function FormScroller(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={SIZE.action} {...props} />;
}

export function LookForm({ button }: { button: PanelButton }): ReactNode {
  const { t } = useTranslation();
  const { panel } = useApp();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const { typed, change, label, look, valid, edited } = useLookDraft(button);
  const facts = useStore(panel.store, ({ channels }) =>
    channels.find(({ channel }) => channel === look.channel),
  );
  const [stored, setStored] = useState(false);

  usePreventRemove(edited && !stored, ({ data }) =>
    askQuestion(overlays, {
      title: t("appearance.discardQuestion"),
      body: t("appearance.discardBody"),
      answers: [
        {
          label: t("appearance.discard"),
          weight: "destructive",
          onPress: () => navigation.dispatch(data.action),
        },
      ],
    }),
  );
  useEffect(() => {
    if (stored) navigation.goBack();
  }, [stored, navigation]);

  const choose = (changes: Partial<ButtonLook>): void => {
    change(changes);
    overlays.closeSheet();
  };
  const reassigned = facts &&
    look.channel !== button.channel && { type: facts.type, lock: facts.lock };

  return (
    <SubPage
      title={t("panel.editLook")}
      Scroller={FormScroller}
      actions={
        <>
          <ActionButton
            label={t("appearance.reset")}
            weight="secondary"
            onPress={() => panel.reset(button.id).then(setStored)}
          />
          <ActionButton
            label={t("appearance.save")}
            disabled={!valid || !facts}
            onPress={() => panel.saveLook(button, look).then(setStored)}
          />
        </>
      }
    >
      <LookPreview button={{ ...button, ...look, ...reassigned, review: null }} />
      <SectionLabel>{t("appearance.label")}</SectionLabel>
      <TextField
        label={t("appearance.label")}
        value={typed.label}
        onChangeText={(text) => change({ label: text })}
        note={`${label.length} / ${LABEL_LIMIT}`}
        error={label.problem && t(`appearance.labelProblems.${label.problem}`)}
      />
      <SectionLabel>{t("appearance.colour")}</SectionLabel>
      <ColourPicker typed={typed.colour} onType={(colour) => change({ colour })} />
      <SectionLabel>{t("appearance.iconAndChannel")}</SectionLabel>
      <ListRow
        opens
        glyph={ICON_GLYPHS[look.icon]}
        title={t("appearance.icon")}
        detail={t(`icons.names.${look.icon}`)}
        onPress={() =>
          overlays.openSheet(
            t("appearance.icon"),
            <IconPicker
              chosen={look.icon}
              colour={look.colour}
              onChoose={(icon) => choose({ icon })}
            />,
          )
        }
      />
      <ListRow
        opens
        glyph="swap-horizontal"
        title={t("appearance.channel", { channel: look.channel })}
        detail={facts ? channelWords(t, facts) : t("link.refusals.no-channel")}
        onPress={() =>
          overlays.openSheet(
            t("appearance.chooseChannel"),
            <ChannelPicker chosen={look.channel} onChoose={(channel) => choose({ channel })} />,
          )
        }
      />
    </SubPage>
  );
}
