import type { Translated } from "../dictionary";

export const settings: Translated<"settings"> = {
  title: "Réglages",
  sounds: "Sons des boutons",
  haptics: "Vibrations",
  keepScreenOn: "Garder l’écran allumé",
  theme: "Thème",
  themes: {
    system: "Système",
    light: "Clair",
    dark: "Sombre",
  },
  language: "Langue",
  languages: {
    system: "Auto",
    en: "English",
    fr: "Français",
  },
  unit: "Boîtier",
  refreshLayout: "Actualiser la disposition",
  autoConnect: "Connexion automatique",
  firmware: "Micrologiciel de la passerelle",
  gatewayPage: "Page de configuration",
  needsWifi: "Wi-Fi de la passerelle requis",
  needsUnit: "Connectez d’abord un boîtier",
  needsLink: "Connexion requise",
  needsGateway: "Réservé aux passerelles",
  needsAddress: "La passerelle n’indique aucune adresse web",
  help: "Aide",
  about: "Auxhand {{version}} · aucune donnée collectée",
  storage: {
    "save-failed": {
      title: "Enregistrement impossible",
      body: "La modification tient jusqu’à la fermeture de l’application. Libérez de l’espace et réessayez.",
    },
    "load-failed": {
      title: "Lecture des données impossible",
      body: "Rien n’a été supprimé. Relancez l’application pour réessayer.",
    },
    "damaged-record": {
      title: "Une donnée enregistrée est abîmée",
      body: "Elle a été mise de côté. Tout le reste est intact.",
    },
  },
};
