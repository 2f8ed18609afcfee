const INVITE_LINK_PATTERN = /\/join\/([a-z0-9]+)/i;

/** Returns the code of an invite link anywhere in `text`, or else `text` itself. */
export function extractLinkCode(text: string): string {
  return INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
}
