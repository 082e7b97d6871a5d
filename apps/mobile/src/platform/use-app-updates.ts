/** A phone's app store installs updates. */
export function useAppUpdates(): void {
  return undefined;
}
