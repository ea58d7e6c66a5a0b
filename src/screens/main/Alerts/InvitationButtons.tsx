import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Row, showToast } from '../../../components/common';
import {
  useAcceptInvitation,
  useDeclineInvitation,
} from '../../../hooks/useInvitations';
import { useIsOnline } from '../../../hooks/useIsOnline';

function showFailure({ message }: Error): void {
  showToast({ tone: 'poor', title: 'Couldn’t answer the invitation', message });
}

export function InvitationButtons({ shareId }: { shareId: string }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();

  function showSharedHome(): void {
    showToast({ title: 'Invitation accepted' });
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <Row wrap gap="sm" style={styles.buttons}>
      <Button
        compact
        grow
        label="Accept"
        loading={accept.isPending}
        disabled={!isOnline || decline.isPending}
        onPress={() =>
          accept.mutateAsync(shareId).then(showSharedHome, showFailure)
        }
      />
      <Button
        compact
        grow
        label="Decline"
        variant="secondary"
        loading={decline.isPending}
        disabled={!isOnline || accept.isPending}
        onPress={() => decline.mutateAsync(shareId).catch(showFailure)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligned with the text beside the alert's icon.
  buttons: { paddingLeft: 66, paddingRight: 14, paddingBottom: 14 },
});
