import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { EmptyState, QueryContent, Screen, SkeletonBlock } from '../common';

interface EditorFallbackScreenProps {
  title: string;
  query: ComponentProps<typeof QueryContent>['query'];
  /** Shown if `query` has loaded without the editor's subject. */
  missingTitle: string;
}

/** An editor's screen while its data is loading, has failed or is gone. */
export function EditorFallbackScreen({
  title,
  query,
  missingTitle,
}: EditorFallbackScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={52} radius="full" />
            <SkeletonBlock height={180} />
            <SkeletonBlock height={180} />
          </>
        }
      >
        {() => (
          <EmptyState
            icon="delete-empty-outline"
            tone="neutral"
            title={missingTitle}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
