export const GATT = {
  service: "a62c0001-698d-4926-9a03-284bf183c645",
  command: "a62c0002-698d-4926-9a03-284bf183c645",
  state: "a62c0003-698d-4926-9a03-284bf183c645",
  layout: "a62c0004-698d-4926-9a03-284bf183c645",
} as const;

/** The smallest MTU that carries the largest packet. */
export const PREFERRED_MTU = 247;
