import type { Translated } from "../dictionary";

export const layout: Translated<"layout"> = {
  summary_zero: "Version {{version}} · aucun bouton",
  summary_one: "Version {{version}} · {{count}} bouton",
  summary_other: "Version {{version}} · {{count}} boutons",
  loading: "Chargement de la disposition…",
  progress: "Chargement · {{percent}}\u00a0%",
  unchanged: "Disposition à jour",
  updated: "Disposition actualisée",
  change: "Version {{version}}\u00a0: {{changes}}",
  changes: {
    none: "aucun bouton modifié",
    added_one: "{{count}} bouton ajouté",
    added_other: "{{count}} boutons ajoutés",
    removed_one: "{{count}} bouton retiré",
    removed_other: "{{count}} boutons retirés",
    changed_one: "{{count}} bouton modifié",
    changed_other: "{{count}} boutons modifiés",
    rearranged: "panneau réorganisé",
  },
  failed: "Disposition non chargée",
  slow: "La disposition se charge lentement",
  cacheKept: "La disposition enregistrée reste utilisée.",
  outdated: "Ces boutons sont peut-être périmés",
  problems: {
    "timed-out": "Le boîtier n’a rien envoyé pendant 10\u00a0s. Rapprochez-vous et réessayez.",
    slow: "{{percent}}\u00a0% reçus, la suite arrive.",
    "link-lost": "La liaison a été perdue en cours de route.",
    damaged: "Elle est arrivée abîmée.",
    empty: "Le boîtier n’a pas de disposition. Chargez-en une avec le logiciel de bureau.",
    "not-utf8": "Le texte n’est pas en UTF-8. Enregistrez-la en UTF-8 dans le logiciel de bureau.",
    "not-json":
      "Le JSON est incorrect. Cherchez un commentaire, une virgule en trop ou une fin manquante, puis enregistrez de nouveau.",
    "no-buttons":
      "La liste «\u00a0buttons\u00a0» manque. Enregistrez-la de nouveau avec le logiciel de bureau.",
    "too-large":
      "Elle est trop grande\u00a0: {{found, number}} octets pour une limite de {{limit, number}}.",
    "too-many-buttons":
      "Elle a trop de boutons\u00a0: {{found, number}} pour une limite de {{limit, number}}.",
  },
  empty: "Cette disposition n’a aucun bouton",
  emptyAdvice:
    "Les boutons se configurent avec le logiciel de bureau du fabricant. Ils apparaîtront ici une fois chargés dans le boîtier.",
  leftOut_one: "{{count}} bouton a été écarté",
  leftOut_other: "{{count}} boutons ont été écartés",
  leftOutMore: "et {{count}} de plus",
  reasons: {
    unreadable: "{{label}}\u00a0: pas un bouton",
    "no-id": "{{label}}\u00a0: sans identifiant",
    "repeated-id": "{{label}}\u00a0: identifiant en double",
    "unknown-type": "{{label}}\u00a0: type inconnu",
    "bad-channel": "{{label}}\u00a0: voie inexistante",
    "bad-interlock": "{{label}}\u00a0: groupe d’interverrouillage illisible",
  },
};
