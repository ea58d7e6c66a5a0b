import { useState } from 'react';

import {
  Card,
  CircleButton,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  SectionHeading,
  SkeletonBlock,
} from '../../../components/common';
import { Avatar } from '../../../components/household/Avatar';
import { useDevice } from '../../../hooks/useDevices';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useShares } from '../../../hooks/useShares';
import type { MainStackProps } from '../../../routes/types';
import type { Share } from '../../../types/api';
import { formatCount } from '../../../utils/formatText';
import { InvitationCard } from './InvitationCard';
import { InviteForm } from './InviteForm';
import { RevokeSheet } from './RevokeSheet';

interface ShareListProps {
  shares: Share[];
  onRevoke: (share: Share) => void;
}

function MemberList({ shares, onRevoke }: ShareListProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <SectionHeading
        title="Members"
        detail={
          shares.length > 0
            ? formatCount(shares.length, 'person', 'people')
            : undefined
        }
      />
      <RowGroup testID="members">
        {shares.length === 0 && (
          <ListRow
            leading={
              <IconTile icon="account-multiple-outline" tone="neutral" />
            }
            title="Only you so far"
            subtitle="People appear here once they accept."
          />
        )}
        {shares.map(share => {
          const name = share.inviteeName ?? share.inviteeEmail;
          return (
            <ListRow
              key={share.id}
              leading={<Avatar name={name} size={40} />}
              title={name}
              subtitle={share.inviteeEmail}
              trailing={
                <CircleButton
                  variant="inset"
                  icon="account-remove-outline"
                  label={`Remove ${name}`}
                  disabled={!isOnline}
                  onPress={() => onRevoke(share)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}

function InvitationList({ shares, onRevoke }: ShareListProps) {
  if (shares.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Waiting for an answer" />
      {shares.map(share => (
        <InvitationCard
          key={share.id}
          share={share}
          onCancel={() => onRevoke(share)}
        />
      ))}
    </>
  );
}

export function ShareScreen({ navigation, route }: MainStackProps<'Share'>) {
  const { deviceId } = route.params;
  const { data: device } = useDevice(deviceId);
  const sharesQuery = useShares(deviceId);
  const [shareToRevoke, setShareToRevoke] = useState<Share>();

  return (
    <Screen
      title="Share"
      subtitle={device?.name}
      onBack={navigation.goBack}
      onRefresh={sharesQuery.refetch}
    >
      <QueryContent
        query={sharesQuery}
        skeleton={
          <>
            <SkeletonBlock height={260} />
            <SkeletonBlock height={72} />
          </>
        }
      >
        {shares => (
          <>
            <Card>
              <InviteForm deviceId={deviceId} />
            </Card>
            <InvitationList
              shares={shares.filter(({ status }) => status === 'pending')}
              onRevoke={setShareToRevoke}
            />
            <MemberList
              shares={shares.filter(({ status }) => status === 'accepted')}
              onRevoke={setShareToRevoke}
            />
          </>
        )}
      </QueryContent>
      {shareToRevoke && (
        <RevokeSheet
          share={shareToRevoke}
          onClose={() => setShareToRevoke(undefined)}
        />
      )}
    </Screen>
  );
}
