import type { Translated } from "../dictionary";

export const devices: Translated<"devices"> = {
  saved: "Enregistrés",
  nearby: "À proximité",
  scan: "Rechercher",
  stopScan: "Arrêter la recherche",
  empty: "Aucun boîtier — touchez Rechercher près du véhicule.",
  searching: "Recherche des boîtiers…",
  nothingFound: "Aucun boîtier trouvé",
  nothingAdvice:
    "Approchez-vous du véhicule et vérifiez que le boîtier est alimenté. Un boîtier utilisé par un autre téléphone peut rester invisible.",
  unnamed: "Boîtier sans nom",
  endsIn: "Finit par {{tail}}",
  seen: "Vu {{age}}",
  dbm: "{{value}}\u00a0dBm",
  kinds: {
    gateway: "Passerelle",
    controlUnit: "Boîtier",
  },
  options: "Options de {{name}}",
  disconnect: "Déconnecter",
  forget: "Oublier le boîtier",
  forgetQuestion: "Oublier {{name}}\u00a0?",
  forgetBody:
    "Sa disposition et vos modifications seront retirées de ce téléphone. Rien ne change dans le véhicule.",
  forgetConfirm: "Oublier",
  leaveUpdate: "Quitter la mise à jour\u00a0?",
  leaveUpdateBody:
    "{{name}} est en cours de mise à jour. Si vous quittez avant son redémarrage, l’ancien micrologiciel reste en place.",
  leaveUpdateConfirm: "Quitter",
};
