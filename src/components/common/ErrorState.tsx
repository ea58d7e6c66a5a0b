import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="poor"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
