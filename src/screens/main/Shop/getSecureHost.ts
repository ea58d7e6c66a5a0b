/** The host of an https `url`, or null for any other scheme. */
export function getSecureHost(url: string): string | null {
  return /^https:\/\/(?:[^/?#\\]*@)?([^/?#\\]+)/i.exec(url)?.[1] ?? null;
}
