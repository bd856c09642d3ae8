import type { Connection } from "./connection";

/** Asks the unit to blink its LED, and resolves to whether it agreed. */
export function identify(connection: Connection | null): Promise<boolean> {
  if (!connection) return Promise.resolve(false);
  return new Promise((resolve) => {
    connection.requests.send({ body: () => ({ op: "identify" }), expects: "ok" }, (result) =>
      resolve(result.kind === "answered"),
    );
  });
}
