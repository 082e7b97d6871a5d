// Browsers have CompressionStream.
export {};
