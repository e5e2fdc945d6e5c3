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

let isKeyboardInUse = false

export function watchKeyboardUse(): void {
  window.addEventListener('keydown', () => (isKeyboardInUse = true), true)
  window.addEventListener('pointerdown', () => (isKeyboardInUse = false), true)
}

/**
 * For someone at the keyboard, moves the focus from another row of a list to the element with this id. It also gives
 * it the focus whenever that is lost, as when the focused button leaves the page.
 */
export function keepFocusOn(id: string): () => void {
  function restore(isMoving: boolean): void {
    const [focused, target] = [document.activeElement, document.getElementById(id)]
    const isInSameList = !!target?.closest('[data-testid$="-list"]')?.contains(focused)
    const isFree = focused === document.body || (isMoving && isInSameList)
    if (isKeyboardInUse && isFree && !document.querySelector('[aria-modal]')) target?.focus({ preventScroll: true })
  }
  const observer = new MutationObserver(() => restore(false))
  observer.observe(document.body, { childList: true, subtree: true })
  restore(true)

  return () => observer.disconnect()
}
