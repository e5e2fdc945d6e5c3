/** A page cannot empty the browser's cache, where the tiles lie. The server's word of a removal does, by a header. */
export function clearTileCache(): Promise<void> {
  return Promise.resolve()
}
