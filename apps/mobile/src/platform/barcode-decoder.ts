/** expo-camera's native decoder is part of the app, so there is nothing to prepare. */
export function prepareBarcodeDecoder(): void {}
