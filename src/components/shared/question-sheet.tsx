import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ActionButtonProps } from "../../design-system/atoms/action-button";
import { Txt } from "../../design-system/atoms/txt";
import { MessageActions } from "../../design-system/molecules/callout";
import { type Overlays, useOverlays } from "../../design-system/overlay/overlays";

export interface Question {
  title: string;
  body?: string;
  /** Cancel is always added. */
  answers: readonly ActionButtonProps[];
}

function QuestionSheet({ title, body, answers }: Question): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const closing = answers.map((answer) => ({
    ...answer,
    onPress: () => {
      closeSheet();
      answer.onPress();
    },
  }));
  return (
    <>
      <Txt kind="heading" role="heading" aria-level={2}>
        {title}
      </Txt>
      {body && <Txt tone="muted">{body}</Txt>}
      <MessageActions
        actions={[
          { label: t("common.cancel"), weight: "secondary", onPress: closeSheet },
          ...closing,
        ]}
      />
    </>
  );
}

export function askQuestion(overlays: Overlays, question: Question): void {
  overlays.openSheet(question.title, <QuestionSheet {...question} />);
}
