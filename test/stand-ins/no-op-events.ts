/** An `Events` that records and sends nothing. */
export const noOpEvents = {
  recordEvent: async () => undefined,
  sendEvents: async () => undefined,
};
