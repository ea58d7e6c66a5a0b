/** The IANA name of the phone's time zone. */
export function getPhoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
