export const panel = {
  editButtons: "Edit buttons",
  editHint: "Tap a tile to edit it. Nothing is switched.",
  editLook: "Edit look",
  activate: "Operate",
  increment: "Raise the level",
  decrement: "Lower the level",
  noResponse: "No response",
  refused: "{{label}} did not switch",
  refusedPlainly: "The unit left it as it was.",
  faultTitle: "{{label}}: {{fault}}",
  faultCount: "{{count}} faults",
  was: "Was {{state}}",
  states: {
    on: "On",
    off: "Off",
    locked: "Locked",
    unlocked: "Unlocked",
    sending: "Sending",
    hold: "Hold",
    running: "Running",
    stopping: "Stopping",
    stopped: "Stopped",
    unknown: "Unknown",
    review: "Check",
  },
  faults: {
    overcurrent: {
      name: "Overcurrent",
      meaning: "It drew too much current. Look for a short circuit or a jam.",
    },
    open: {
      name: "Open circuit",
      meaning: "No current flows. Check the fuse, the wiring and the equipment.",
    },
    lockout: {
      name: "Lockout",
      meaning: "The unit is not letting it run at present.",
    },
    unknown: {
      name: "Fault",
      meaning: "The unit reports a fault that this app has no name for.",
    },
  },
  hints: {
    momentary: "Runs for half a second",
  },
  review: {
    title: "Check {{label}}",
    changed:
      "You assigned it to channel {{channel}} when that was {{was}}. The unit now has {{now}} there.",
    gone: "You assigned it to channel {{channel}}, which the unit no longer has.",
    keep: "Keep",
  },
} as const;
