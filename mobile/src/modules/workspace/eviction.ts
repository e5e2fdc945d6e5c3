import { create } from 'zustand'

/** Whether the browser has refused to keep the app's storage for good. A phone always keeps it. */
export const useMayBeEvicted = create<boolean>(() => false)
