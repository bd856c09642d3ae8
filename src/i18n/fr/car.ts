import type { Translated } from "../dictionary";

export const car: Translated<"car"> = {
  showControls: "Afficher les commandes",
  range: "Boutons {{first}}–{{last}}",
  more: "Plus",
  notShown: "{{count}} autres non affichés",
  noGateway: "Aucune passerelle configurée",
  noGatewayDetail: "Les commandes apparaissent ici si le véhicule a une passerelle.",
  controlUnit: "{{name}} est un boîtier",
  controlUnitDetail: "Seule une passerelle affiche ses commandes ici.",
  connectTo: "Connecter {{name}}",
  tryNow: "Essayer maintenant",
  waitDetail: "Les commandes reviendront d’elles-mêmes.",
  unavailableDetail: "Les commandes sont indisponibles pour le moment.",
  updating: "La passerelle redémarre après une mise à jour.",
  ok: "OK",
  ask: {
    lock: "Verrouiller {{label}}\u00a0?",
    unlock: "Déverrouiller {{label}}\u00a0?",
    on: "Activer {{label}}\u00a0?",
    off: "Désactiver {{label}}\u00a0?",
    run: "Actionner {{label}} une demi-seconde\u00a0?",
  },
  confirm: {
    lock: "Verrouiller",
    unlock: "Déverrouiller",
    on: "Activer",
    off: "Désactiver",
    run: "Actionner",
  },
};
