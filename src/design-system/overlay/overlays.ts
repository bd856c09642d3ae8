import { createContext, type ReactNode, use } from "react";
import { createStore } from "zustand/vanilla";

const TOASTS_SHOWN = 3;

export interface ToastContent {
  title: string;
  detail?: string;
  failure?: boolean;
}

export interface ShownToast extends ToastContent {
  id: number;
}

export interface SheetContent {
  label: string;
  content: ReactNode;
}

/** What floats above the screens: at most one sheet, and a few toasts. */
export class Overlays {
  readonly store = createStore<{ sheet: SheetContent | null; toasts: readonly ShownToast[] }>(
    () => ({ sheet: null, toasts: [] }),
  );
  readonly lowered = createStore(() => 0);
  private toastCount = 0;

  openSheet(label: string, content: ReactNode): void {
    this.store.setState({ sheet: { label, content } });
  }

  readonly closeSheet = (): void => this.store.setState({ sheet: null });

  toast(toast: ToastContent): void {
    const others = this.store
      .getState()
      .toasts.filter(({ title, detail }) => title !== toast.title || detail !== toast.detail);
    this.store.setState({
      toasts: [...others, { ...toast, id: ++this.toastCount }].slice(-TOASTS_SHOWN),
    });
  }

  /** For a page with no actions to keep clear of. The function returned raises the toasts again. */
  lowerToasts(): () => void {
    this.lowered.setState((count) => count + 1);
    return () => this.lowered.setState((count) => count - 1);
  }

  dismissToast(id: number): void {
    this.store.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
  }
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlaysContext);
  if (!overlays) throw new Error("Sheets and toasts need an OverlayHost above them");
  return overlays;
}
