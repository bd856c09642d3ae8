export const feedback = {
  title: "Send Feedback",
  subject: "Auxhand feedback",
  prompt: "What happened, or what would you like?",
  to: "To: {{address}}",
  signature: "Auxhand {{version}} on {{system}}",
  addDetails: "Add link details",
  detailsHint: "Puts the serial number and link events in your mail",
  write: "Open mail",
  text: "Text to copy",
  opened: {
    title: "Write your feedback in the mail app",
    body: "If it did not open, copy the text below and send it another way.",
  },
  unavailable: {
    title: "No mail account to write from",
    body: "Copy the text below and send it another way.",
  },
} as const;
