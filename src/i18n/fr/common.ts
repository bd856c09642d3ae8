import type { Translated } from "../dictionary";

export const common: Translated<"common"> = {
  appName: "Auxhand",
  back: "Retour",
  cancel: "Annuler",
  close: "Fermer",
  copy: "Copier",
  copied: "Copié dans le presse-papiers",
  copyFailed: "Copie impossible. Sélectionnez le texte et copiez-le à la main.",
  done: "Terminé",
  retry: "Réessayer",
  unknown: "Inconnu",
  number: "{{value, number}}",
  percent: "{{value, number}}\u00a0%",
  percentSign: "%",
  volts: "{{value, number(minimumFractionDigits: 1; maximumFractionDigits: 2)}}\u00a0V",
  time: "{{value, datetime(hour: numeric; minute: 2-digit; second: 2-digit)}}",
  age: {
    now: "à l’instant",
    seconds: "il y a {{count}}\u00a0s",
    minutes: "il y a {{count}}\u00a0min",
    hours: "il y a {{count}}\u00a0h",
    days_one: "il y a {{count}} jour",
    days_other: "il y a {{count}} jours",
  },
};
