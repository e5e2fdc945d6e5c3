/** A download is how a browser hands a file to the system. */
export async function openInSystemViewer(uri: string, name: string, _mimeType: string): Promise<void> {
  Object.assign(document.createElement('a'), { download: name, href: uri }).click()
}
