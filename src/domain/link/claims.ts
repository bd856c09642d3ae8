import { createStore } from "zustand/vanilla";
import type { Cancel } from "../ports/cancel";

interface Claim {
  /** Lengthens the time for which a lost link is retried. */
  retryForMs?: number;
  /** The unit's services may have moved, as after a restart into new firmware. */
  refreshServices?: boolean;
}

/** Whoever needs the link to stay up in the background takes a claim on it. */
export class LinkClaims {
  readonly store = createStore<{ claims: readonly Claim[] }>(() => ({ claims: [] }));

  get all(): readonly Claim[] {
    return this.store.getState().claims;
  }

  take(terms: Claim = {}): Cancel {
    const claim = { ...terms };
    this.store.setState({ claims: [...this.all, claim] });
    return () => this.store.setState({ claims: this.all.filter((other) => other !== claim) });
  }
}
