import { router, type Href } from 'expo-router'

/** A screen opened by its address has nothing behind it, and goes to `fallback` instead. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back()
  else router.replace(fallback)
}
