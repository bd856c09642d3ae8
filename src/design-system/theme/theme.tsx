import { createContext, type ReactNode, use, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { type Colours, SCHEMES, type Scheme } from "../tokens/colours";
import { LARGEST_TEXT_SCALE } from "../tokens/type";

interface Look {
  scheme: Scheme;
  colours: Colours;
  /** Applied on top of the system's text scaling. */
  textFactor: number;
  /** How large text ends up, for layouts that have to make room for it. */
  textScale: number;
}

const LookContext = createContext<Look>({
  scheme: "dark",
  colours: SCHEMES.dark,
  textFactor: 1,
  textScale: 1,
});

interface LookProviderProps {
  scheme: Scheme;
  textFactor?: number;
  children: ReactNode;
}

export function LookProvider({ scheme, textFactor = 1, children }: LookProviderProps): ReactNode {
  const textScale = Math.min(useWindowDimensions().fontScale * textFactor, LARGEST_TEXT_SCALE);
  const look = useMemo(
    () => ({ scheme, colours: SCHEMES[scheme], textFactor, textScale }),
    [scheme, textFactor, textScale],
  );
  return <LookContext value={look}>{children}</LookContext>;
}

export function useLook(): Look {
  return use(LookContext);
}
