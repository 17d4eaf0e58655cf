export function getServerOrigin(): string {
  return window.location.origin;
}
