export const gateway = {
  title: "Gateway Config",
  loading: "Opening the gateway’s page…",
  unreachable: "Join the gateway's Wi-Fi, then retry.",
  advice: "If you have joined it already, turn mobile data off for a moment.",
} as const;
