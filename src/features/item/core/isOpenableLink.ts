/** Other schemes could start another app, dial a number or run a script. */
export function isOpenableLink(href: string): boolean {
  return /^(https?:\/\/|mailto:)\S/i.test(href);
}
