import { LinkError, type LinkErrorCode } from "../ports/unit-link";

export type LinkProblem = LinkErrorCode | "newer-protocol";

export interface LinkFailure {
  problem: LinkProblem;
  /** Technical and untranslated; for the log. */
  detail: string;
}

export type LinkStatus =
  /** No link is wanted. */
  | { phase: "disconnected" }
  /** `missed` once an attempt has failed and more are to come. */
  | { phase: "connecting"; missed: boolean }
  | { phase: "pairing" }
  | { phase: "connected" }
  | { phase: "reconnecting" }
  /** Given up in the background so that another phone can have it. */
  | { phase: "released" }
  /** No more attempts until something changes or the user acts. */
  | { phase: "failed"; problem: LinkProblem };

export function failureFrom(error: unknown): LinkFailure {
  return {
    problem: error instanceof LinkError ? error.code : "unreachable",
    detail: error instanceof Error ? error.message : String(error),
  };
}

/** Whether the app holds the unit or is trying to. */
export function isEngaged({ phase }: LinkStatus): boolean {
  return phase !== "disconnected" && phase !== "released" && phase !== "failed";
}
