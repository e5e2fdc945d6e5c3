/** Keys by their name ("ArrowDown", "/"), with "Control+" before those that need Control or Command. */
export type Shortcuts = Record<string, (() => void) | undefined>

/** React Native reports no keys outside a text field, so a phone has no shortcuts. */
export function listenForShortcuts(_shortcuts: Shortcuts): () => void {
  return () => undefined
}

export function watchKeyboardUse(): void {}

/** A phone has no keyboard focus to keep. */
export function keepFocusOn(_id: string): () => void {
  return () => undefined
}
