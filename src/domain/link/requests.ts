import type { Cancel } from "../ports/cancel";
import type { RequestBody } from "../protocol/app-messages";
import type { MessageOf, RefusalCode, UnitMessage } from "../protocol/unit-messages";
import type { Timers } from "../time/timers";
import type { GattQueue, Outgoing } from "./gatt-queue";

const ANSWER_WAIT_MS = 1500;
const USUAL_TRIES = 2;
const LAST_SEQ = 65_535;

export type AnswerType = "state" | "info" | "layout" | "fw" | "ok";

export interface RequestPlan<Type extends AnswerType> {
  /** Called as each try leaves the queue. */
  body(seq: number): RequestBody;
  expects: Type;
  waitMs?: number;
  tries?: number;
  paced?: boolean;
  /** The unit may say nothing at all for this long; the request is repeated meanwhile. */
  silentForMs?: number;
  /** Numbers the unit would take for a repeat. */
  avoidSeqs?: readonly number[];
}

export type RequestResult<Type extends AnswerType> =
  | { kind: "answered"; answer: MessageOf<Type> }
  | { kind: "refused"; code: RefusalCode }
  | { kind: "no-response" }
  | { kind: "link-lost" };

export interface OpenRequest {
  seq: number;
  /** Withdraws what is unsent and stops waiting. The result is then never reported. */
  cancel: Cancel;
}

interface Waiting {
  expects: AnswerType;
  settle(result: RequestResult<AnswerType>): void;
}

interface RequestContext {
  queue: Pick<GattQueue, "send">;
  timers: Timers;
  allowSilence(): Cancel;
  onRoundTrip(ms: number): void;
}

/** The one place that numbers a request, waits for its answer and retries it. */
export class Requests {
  private readonly waiting = new Map<number, Waiting>();
  private lastSeq = 0;

  constructor(private readonly context: RequestContext) {}

  send<Type extends AnswerType>(
    plan: RequestPlan<Type>,
    onResult: (result: RequestResult<Type>) => void,
  ): OpenRequest {
    const { queue, timers } = this.context;
    const { waitMs = ANSWER_WAIT_MS, silentForMs } = plan;
    const seq = this.nextSeq(plan.avoidSeqs ?? []);
    const endSilence = silentForMs ? this.context.allowSilence() : undefined;
    const departures: number[] = [];
    let triesLeft = silentForMs ? Math.ceil(silentForMs / waitMs) + 1 : (plan.tries ?? USUAL_TRIES);
    let withdraw: Cancel | undefined;
    let stopWaiting: Cancel | undefined;

    const outgoing: Outgoing = {
      paced: plan.paced,
      compose: () => {
        departures.push(timers.now());
        return { ...plan.body(seq), seq };
      },
    };
    const cancel = (): void => {
      if (this.waiting.get(seq)?.settle === settle) this.waiting.delete(seq);
      withdraw?.();
      stopWaiting?.();
      endSilence?.();
    };
    const settle = (result: RequestResult<AnswerType>): void => {
      cancel();
      const [leftAt, ...repeats] = departures;
      if (result.kind === "answered" && leftAt !== undefined && !repeats.length && !silentForMs) {
        this.context.onRoundTrip(timers.now() - leftAt);
      }
      // `receive` lets through only the expected type.
      onResult(result as RequestResult<Type>);
    };
    const wait = (): void => {
      const startedAt = timers.now();
      stopWaiting = timers.after(waitMs, () => {
        if (--triesLeft === 0) return settle({ kind: "no-response" });
        wait();
        // After a long freeze the user has moved on, and a retry would switch out of the blue.
        if (timers.now() - startedAt < 2 * waitMs) withdraw = queue.send(outgoing);
      });
    };

    this.waiting.set(seq, { expects: plan.expects, settle });
    wait();
    withdraw = queue.send(outgoing);
    return { seq, cancel };
  }

  receive(message: UnitMessage, seq: number): void {
    const request = this.waiting.get(seq);
    if (!request) return;
    if (message.t === "err") request.settle({ kind: "refused", code: message.code });
    else if (message.t === request.expects) request.settle({ kind: "answered", answer: message });
  }

  close(): void {
    for (const request of this.waiting.values()) request.settle({ kind: "link-lost" });
  }

  private nextSeq(avoid: readonly number[]): number {
    do this.lastSeq = (this.lastSeq % LAST_SEQ) + 1;
    while (this.waiting.has(this.lastSeq) || avoid.includes(this.lastSeq));
    return this.lastSeq;
  }
}
