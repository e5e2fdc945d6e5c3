import { MINUTE } from '@pli/domain/time'

export function printableSource(uri: string): Promise<string> {
  return Promise.resolve(uri)
}

/** The page goes into a frame of its own, which has loaded once all its photos have. */
export async function printPage(name: string, html: string): Promise<void> {
  const src = URL.createObjectURL(new Blob([html], { type: 'text/html' }))
  const frame = Object.assign(document.createElement('iframe'), { inert: true, src, title: name })
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0'
  await new Promise(resolve => document.body.appendChild(frame).addEventListener('load', resolve))
  URL.revokeObjectURL(src)
  // Some browsers still read the page after they have closed the dialog.
  frame.contentWindow!.addEventListener('afterprint', () => setTimeout(() => frame.remove(), MINUTE))
  frame.contentWindow!.print()
}
