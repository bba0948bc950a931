/** Makes `text` safe as the content or a quoted attribute of an HTML or SVG element. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
