import type { ComponentType, ReactNode } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Line } from "../atoms/line";
import { useFrame } from "../theme/frame";
import { SIZE, SPACE } from "../tokens/measures";
import { TitleBar, type TitleBarProps } from "./title-bar";

export interface PageProps extends TitleBarProps {
  /** Uses the whole width instead of a centred column. */
  wide?: boolean;
  /** Stays in view above the scrolling part. */
  above?: ReactNode;
  /** Stays in view below it, where it can come and go without moving the content. */
  below?: ReactNode;
  actions?: ReactNode;
  Scroller?: ComponentType<ScrollViewProps>;
  scroll?: ScrollViewProps;
  children: ReactNode;
}

/** The width that a page's content has. */
export function useContentWidth(wide?: boolean): number {
  const { left, right } = useSafeAreaInsets();
  const full = useFrame().width - 2 * (Math.max(left, right) + SPACE.gutter);
  return wide ? full : Math.min(full, SIZE.column);
}

export function Page({
  wide,
  above,
  below,
  actions,
  Scroller = ScrollView,
  scroll,
  children,
  ...titleBar
}: PageProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const narrowWidth = useContentWidth();
  const column = { width: useContentWidth(wide), alignSelf: "center" } as const;
  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={column}>
        <TitleBar {...titleBar} />
        {above}
      </View>
      <Scroller
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, column]}
        {...scroll}
      >
        {children}
      </Scroller>
      <View style={[column, { width: narrowWidth }]}>
        {below}
        {actions && (
          <Line spread style={styles.actions}>
            {actions}
          </Line>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.gap, paddingBottom: SPACE.gutter },
  actions: { paddingTop: SPACE.gap, paddingBottom: SPACE.inset },
});
