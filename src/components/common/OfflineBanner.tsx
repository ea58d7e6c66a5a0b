import { Notice } from './Notice';

export function OfflineBanner() {
  return (
    <Notice
      tone="moderate"
      icon="wifi-off"
      message="Offline – showing last known data"
    />
  );
}
