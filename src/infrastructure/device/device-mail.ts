import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import type { Mail } from "../../domain/ports/mail";

export const deviceMail: Mail = {
  async compose({ recipient, subject, body }) {
    try {
      if (!(await isAvailableAsync())) return "unavailable";
      // Its result is of no use: Android says "sent" whatever the user did.
      await composeAsync({ recipients: recipient ? [recipient] : [], subject, body });
      return "opened";
    } catch {
      return "unavailable";
    }
  },
};
