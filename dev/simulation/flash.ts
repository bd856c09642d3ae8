import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import type { Cancel } from "../../src/domain/ports/cancel";
import type { Clock } from "../../src/domain/ports/clock";
import { type BootImage, inspectSlot } from "./bootloader";
import type { WireMessage } from "./unit-framing";
import type { UnitConditions, UnitSpec } from "./unit-spec";

const VERIFY_MS = 600;
/** Long enough for the commit's answer to leave. */
const RESTART_AFTER_MS = 300;
const FACTORY_IMAGE: BootImage = { version: "2.3.1", hash: "231f".repeat(16) };

interface Upload {
  sha: string;
  bytes: Uint8Array;
  filled: number;
  verified: BootImage | null;
}

interface FlashHost {
  spec: UnitSpec;
  conditions: UnitConditions;
  clock: Clock;
  restart(): void;
}

type Reply = (message: WireMessage) => void;

/** A gateway's two firmware slots. It checks hashes but no signatures. */
export class Flash {
  running = FACTORY_IMAGE;

  /** The old image, kept while the new one is on trial. */
  private fallback: BootImage | null = null;
  private committed: BootImage | null = null;
  private upload: Upload | null = null;
  private cancelWork: Cancel | null = null;

  constructor(private readonly host: FlashHost) {}

  /** Erasing and verifying stall the processor, so the unit hears and says nothing. */
  get isBusy(): boolean {
    return this.cancelWork !== null;
  }

  request(message: WireMessage, reply: Reply): void {
    const { spec, conditions } = this.host;
    const lowBattery = conditions.volts < (11.5 * spec.system) / 12;
    const refuse = (code: string): void => reply({ t: "err", code });
    const { upload } = this;

    if (message.op === "fw.cancel") {
      this.upload = null;
      reply({ t: "ok" });
    } else if (message.op === "fw.verify") {
      if (upload && upload.filled === upload.bytes.length)
        this.work(VERIFY_MS, () => this.verify(upload, reply));
      else refuse("bad-request");
    } else if (lowBattery) {
      refuse("low-battery");
    } else if (message.op === "fw.begin") {
      if (Number(message.size) > conditions.slotBytes) refuse("too-large");
      else this.begin(String(message.sha), Number(message.size), reply);
    } else if (message.op === "fw.commit" && upload?.verified) {
      this.committed = upload.verified;
      reply({ t: "ok" });
      this.work(RESTART_AFTER_MS, () => this.host.restart());
    } else {
      refuse("bad-request");
    }
  }

  /** Returns the offset wanted next, or null when no upload is open. */
  write(offset: number, bytes: Uint8Array): number | null {
    const { upload } = this;
    if (!upload) return null;
    if (offset === upload.filled && offset + bytes.length <= upload.bytes.length) {
      upload.bytes.set(bytes, offset);
      upload.filled += bytes.length;
    }
    return upload.filled;
  }

  confirmTrial(): void {
    this.fallback = null;
  }

  powerDown(): void {
    this.cancelWork?.();
    this.cancelWork = null;
    this.upload = null;
  }

  boot(): void {
    const trial = this.host.conditions.newImageCrashes ? null : this.committed;
    const proven = this.fallback ?? this.running;
    this.running = trial ?? proven;
    this.fallback = trial && proven;
    this.committed = null;
  }

  private begin(sha: string, size: number, reply: Reply): void {
    if (this.upload?.sha === sha) {
      reply({ t: "fw", off: this.upload.filled });
      return;
    }
    this.upload = null;
    this.work(this.host.conditions.eraseMs, () => {
      this.upload = { sha, bytes: new Uint8Array(size), filled: 0, verified: null };
      reply({ t: "fw", off: 0 });
    });
  }

  private verify(upload: Upload, reply: Reply): void {
    const intact = bytesToHex(sha256(upload.bytes)) === upload.sha;
    upload.verified = intact ? inspectSlot(upload.bytes) : null;
    if (!upload.verified) this.upload = null;
    reply(upload.verified ? { t: "ok" } : { t: "err", code: intact ? "bad-image" : "bad-hash" });
  }

  private work(ms: number, then: () => void): void {
    this.cancelWork = this.host.clock.setTimer(ms, () => {
      this.cancelWork = null;
      then();
    });
  }
}
