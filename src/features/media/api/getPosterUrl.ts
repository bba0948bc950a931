/** Posters are public, so their URLs need no signature. */
export function getPosterUrl(apiUrl: string, posterKey: string): string {
  return `${apiUrl}/posters/${posterKey}`;
}
