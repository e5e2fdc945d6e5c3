/** A phone runs one copy of the app, so nothing ever takes its stores away. */
export function claimStores(_name: string, _onTaken: () => void): () => void {
  return () => undefined
}
