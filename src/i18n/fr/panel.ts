import type { Translated } from "../dictionary";

export const panel: Translated<"panel"> = {
  editButtons: "Modifier les boutons",
  editHint: "Touchez une tuile pour la modifier. Rien n’est commandé.",
  editLook: "Modifier l’aspect",
  activate: "Actionner",
  increment: "Augmenter le niveau",
  decrement: "Baisser le niveau",
  noResponse: "Pas de réponse",
  refused: "{{label}} n’a pas commuté",
  refusedPlainly: "Le boîtier n’a rien changé.",
  faultTitle: "{{label}}\u00a0: {{fault}}",
  faultCount: "{{count}} défauts",
  was: "Avant\u00a0: {{state}}",
  states: {
    on: "Marche",
    off: "Arrêt",
    locked: "Verrouillé",
    unlocked: "Ouvert",
    sending: "Envoi",
    hold: "Maintenir",
    running: "En marche",
    stopping: "Arrêt…",
    stopped: "Arrêté",
    unknown: "Inconnu",
    review: "À vérifier",
  },
  faults: {
    overcurrent: {
      name: "Surintensité",
      meaning: "Le courant était trop fort. Cherchez un court-circuit ou un blocage.",
    },
    open: {
      name: "Coupure",
      meaning: "Aucun courant ne passe. Vérifiez le fusible, le câblage et l’équipement.",
    },
    lockout: {
      name: "Bloqué",
      meaning: "Le boîtier interdit cette sortie pour le moment.",
    },
    unknown: {
      name: "Défaut",
      meaning: "Le boîtier signale un défaut inconnu de cette application.",
    },
  },
  hints: {
    momentary: "Fonctionne une demi-seconde",
  },
  review: {
    title: "Vérifiez {{label}}",
    changed:
      "Vous l’aviez affecté à la voie {{channel}}, alors {{was}}. Le boîtier y a maintenant {{now}}.",
    gone: "Vous l’aviez affecté à la voie {{channel}}, que le boîtier n’a plus.",
    keep: "Conserver",
  },
};
