import { type ComponentType, createContext, use } from "react";
import type { Auxhand } from "../composition/start-app";
import type { PageViewProps } from "../domain/ports/page-view";

export interface RunningApp extends Auxhand {
  PageView: ComponentType<PageViewProps>;
}

export const AppContext = createContext<RunningApp | null>(null);

export function useApp(): RunningApp {
  const app = use(AppContext);
  if (!app) throw new Error("This screen needs the app's root above it");
  return app;
}
