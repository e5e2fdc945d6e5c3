/** What is left of the site's quota. A browser tells it only to a secure origin. */
export async function freeBytes(): Promise<number> {
  const { quota = Infinity, usage = 0 } = isSecureContext ? await navigator.storage.estimate() : {}

  return quota - usage
}
