import type { CodeSender } from '@books/server/senders/code-sender';

/** Prints sign-in codes instead of sending them. */
export const loggingCodeSender: CodeSender = {
  async send(contact, code) {
    console.log(`\nSign-in code for ${contact}: ${code}\n`);
  },
};
