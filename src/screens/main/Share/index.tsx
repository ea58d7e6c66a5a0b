import { useState } from 'react';

import {
  Card,
  LinkCard,
  QueryContent,
  Screen,
  SectionHeading,
  SkeletonBlock,
} from '../../../components/common';
import { Avatar } from '../../../components/household/Avatar';
import { useDevice } from '../../../hooks/useDevices';
import { useShares } from '../../../hooks/useShares';
import type { MainStackProps } from '../../../routes/types';
import type { Share } from '../../../types/api';
import { formatCount } from '../../../utils/formatText';
import { InvitationCard } from './InvitationCard';
import { InviteeRow } from './InviteeRow';
import { InviteForm } from './InviteForm';
import { RevokeSheet } from './RevokeSheet';

interface ShareListProps {
  shares: Share[];
  onRevoke: (share: Share) => void;
}

function MemberList({ shares, onRevoke }: ShareListProps) {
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
      {shares.length === 0 ? (
        <LinkCard
          testID="members"
          icon="account-multiple-outline"
          tone="neutral"
          title="Only you so far"
          message="People appear here once they accept."
        />
      ) : (
        <Card testID="members">
          {shares.map(share => {
            const name = share.inviteeName ?? share.inviteeEmail;
            return (
              <InviteeRow
                key={share.id}
                leading={<Avatar name={name} size={40} />}
                title={name}
                subtitle={share.inviteeEmail}
                revokeButton={{
                  icon: 'account-remove-outline',
                  label: `Remove ${name}`,
                  onPress: () => onRevoke(share),
                }}
              />
            );
          })}
        </Card>
      )}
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
          onWithdraw={() => onRevoke(share)}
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
