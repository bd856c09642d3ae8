import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "../../design-system/atoms/touchable";
import { Callout, type Message } from "../../design-system/molecules/callout";
import { useOverlays } from "../../design-system/overlay/overlays";
import { useFrame } from "../../design-system/theme/frame";
import { useLook } from "../../design-system/theme/theme";
import { SPACE } from "../../design-system/tokens/measures";
import { askQuestion } from "../shared/question-sheet";

/** With less height than this per unit of text size, a whole message would crowd the grid out. */
const HEIGHT_FOR_WHOLE = 540;

/** A message that stays in view below the grid. Where room is short, its title opens the rest. */
export function PinnedMessage(message: Message): ReactNode {
  const overlays = useOverlays();
  const roomy = useFrame().height / useLook().textScale >= HEIGHT_FOR_WHOLE;
  const { body, actions = [], ...brief } = message;
  return (
    <View style={{ marginVertical: SPACE.tight }}>
      {roomy ? (
        <Callout {...message} />
      ) : (
        <Touchable
          onPress={() => askQuestion(overlays, { title: brief.title, body, answers: actions })}
        >
          <Callout {...brief} opens />
        </Touchable>
      )}
    </View>
  );
}
