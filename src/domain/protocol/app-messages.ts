/** What the app asks of a unit; the request function adds `seq`. */
export type RequestBody =
  | { op: "hello" }
  | { op: "set"; ch: number; on: boolean; lvl: number; until?: number }
  | { op: "layout"; off: number }
  | { op: "fw.begin"; size: number; sha: string }
  | { op: "identify" | "fw.verify" | "fw.commit" | "fw.cancel" };

export type AppMessage = (RequestBody | { op: "hold"; ch: number; until: number }) & {
  seq: number;
};

const encoder = new TextEncoder();

export function encodeAppMessage(message: AppMessage): Uint8Array {
  return encoder.encode(JSON.stringify(message));
}
