import type { Translated } from "../dictionary";

export const feedback: Translated<"feedback"> = {
  title: "Envoyer un avis",
  subject: "Avis sur Auxhand",
  prompt: "Que s’est-il passé, ou que souhaitez-vous\u00a0?",
  to: "À\u00a0: {{address}}",
  signature: "Auxhand {{version}} sur {{system}}",
  addDetails: "Joindre les détails de liaison",
  detailsHint: "Ajoute le numéro de série et les événements au courrier",
  write: "Ouvrir le courrier",
  text: "Texte à copier",
  opened: {
    title: "Rédigez votre avis dans l’application de courrier",
    body: "Si elle ne s’est pas ouverte, copiez le texte ci-dessous et envoyez-le autrement.",
  },
  unavailable: {
    title: "Aucun compte de courrier disponible",
    body: "Copiez le texte ci-dessous et envoyez-le autrement.",
  },
};
