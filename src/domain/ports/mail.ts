export interface MailDraft {
  recipient: string | null;
  subject: string;
  body: string;
}

export interface Mail {
  /** Never rejects. No platform can say that the mail was sent, only that a composer opened. */
  compose(draft: MailDraft): Promise<"opened" | "unavailable">;
}
