export const devices = {
  saved: "Saved",
  nearby: "Nearby",
  scan: "Scan",
  stopScan: "Stop scanning",
  empty: "No units yet — tap Scan near the vehicle.",
  searching: "Looking for units…",
  nothingFound: "Nothing found",
  nothingAdvice:
    "Stand near the vehicle and check that the unit has power. A unit that another phone is using may not show.",
  unnamed: "Unnamed unit",
  endsIn: "Ends in {{tail}}",
  seen: "Seen {{age}}",
  dbm: "{{value}} dBm",
  kinds: {
    gateway: "Gateway",
    controlUnit: "Control unit",
  },
  options: "Options for {{name}}",
  disconnect: "Disconnect",
  forget: "Forget unit",
  forgetQuestion: "Forget {{name}}?",
  forgetBody:
    "Its layout and your edits are removed from this phone. Nothing changes in the vehicle.",
  forgetConfirm: "Forget",
  leaveUpdate: "Leave the firmware update?",
  leaveUpdateBody:
    "{{name}} is being updated. If you leave before its reboot, it keeps its old firmware.",
  leaveUpdateConfirm: "Leave update",
} as const;
