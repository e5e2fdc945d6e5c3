import type { Shortcuts } from './shortcuts'

/** Leaves the keys alone while the user is typing, on a map or in a dialog. */
export function listenForShortcuts(shortcuts: Shortcuts): () => void {
  function onKey(event: KeyboardEvent): void {
    const act = shortcuts[`${event.ctrlKey || event.metaKey ? 'Control+' : ''}${event.key}`]
    const isTaken =
      (event.target as Element).closest('input, textarea, canvas') ?? document.querySelector('[aria-modal]')
    if (!act || isTaken || event.altKey) return
    event.preventDefault()
    // A focused button would take Control+Enter as its own press.
    event.stopPropagation()
    if (!(event.repeat && event.key === 'Enter')) act()
  }
  window.addEventListener('keydown', onKey, true)

  return () => window.removeEventListener('keydown', onKey, true)
}
