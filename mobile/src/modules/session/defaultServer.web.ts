export function defaultServerUrl(): string {
  return location.origin
}
