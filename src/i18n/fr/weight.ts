import type { Translated } from "../dictionary";

export const weight: Translated<"weight"> = {
  title: "Poids",
  kg: "{{value, number}}\u00a0kg",
  unit: "kg",
  left: "{{value, number}}\u00a0kg disponibles",
  over: "Surcharge de {{value, number}}\u00a0kg",
  stale: "Périmé · {{age}}",
  unavailable: "Indisponible",
  why: {
    offline: "La mesure arrivera une fois le boîtier connecté.",
    none: "La balance n’a encore rien transmis. Vérifiez son alimentation.",
    impossible: "La balance a transmis une mesure impossible. Vérifiez ses capteurs.",
  },
  readAt: "Mesuré à {{time}} · {{age}}",
  total: "Total",
  front: "Essieu avant",
  rear: "Essieu arrière",
  maximum: "Maximum",
  payloadLeft: "Charge utile restante",
};
