import { create } from 'zustand'

export type Question = {
  cancelLabel?: string
  /** Names the action: "Delete line", never "OK". */
  confirmLabel: string
  isDestructive?: boolean
  message?: string
  title: string
}

export type Toast = { kind: 'danger' | 'info'; message: string }

type Overlays = {
  /** The root, then each open sheet. The last one draws the overlays, since it covers the others. */
  hosts: string[]
  question: (Question & { answer: (isConfirmed: boolean) => void }) | null
  toast: Toast | null
}

export const useOverlays = create<Overlays>(() => ({ hosts: [], question: null, toast: null }))

export function showToast(message: string, kind: Toast['kind'] = 'info'): void {
  useOverlays.setState({ toast: { kind, message } })
}

/** Asks in a dialog. `Alert.alert` does nothing in a browser. */
export function askToConfirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false)

  return new Promise(resolve => {
    function answer(isConfirmed: boolean): void {
      useOverlays.setState({ question: null })
      resolve(isConfirmed)
    }
    useOverlays.setState({ question: { ...question, answer } })
  })
}

export function confirmDiscard(): Promise<boolean> {
  return askToConfirm({
    cancelLabel: 'Keep editing',
    confirmLabel: 'Discard',
    isDestructive: true,
    message: 'What you entered here has not been saved.',
    title: 'Discard your changes?'
  })
}
