import type { Translated } from "../dictionary";

export const gateway: Translated<"gateway"> = {
  title: "Configuration",
  loading: "Ouverture de la page de la passerelle…",
  unreachable: "Rejoignez le Wi-Fi de la passerelle, puis réessayez.",
  advice: "Si c’est déjà fait, coupez un instant les données mobiles.",
};
