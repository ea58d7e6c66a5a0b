import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import {
  Icon,
  Touchable,
  Typography,
  type IconName,
} from '../components/common';
import { useAlerts, useUnreadAlertCount } from '../hooks/useAlerts';
import { createStyleHook, fonts, radii, sizes, spacing } from '../theme';
import { formatNumber } from '../utils/numbers';
import type { TabParams } from './types';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-variant',
  Statistics: 'chart-line',
  Protection: 'face-mask',
  Alerts: 'bell',
  Me: 'account',
};
const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'good' : 'secondary';
  const badgeText =
    badgeCount > MAX_BADGE_COUNT
      ? `${formatNumber(MAX_BADGE_COUNT)}+`
      : formatNumber(badgeCount);

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${name}, ${badgeText} unread` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon name={TAB_ICONS[name]} size={22} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Typography
              color="onDanger"
              allowFontScaling={false}
              style={[styles.label, styles.strongLabel]}
            >
              {badgeText}
            </Typography>
          </View>
        )}
      </View>
      <Typography
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, isSelected && styles.strongLabel]}
      >
        {name}
      </Typography>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const unreadCount = useUnreadAlertCount();
  // Keeps the alerts behind the badge cached, so that they open offline too.
  useAlerts();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabParams}
          isSelected={index === state.index}
          badgeCount={name === 'Alerts' ? unreadCount : 0}
          onPress={() => {
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name, undefined, { merge: true });
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  iconPill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedIconPill: { backgroundColor: tones.good.tint },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
  strongLabel: { fontFamily: fonts.semiBold },
  badge: {
    position: 'absolute',
    top: -1,
    left: 30,
    minWidth: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
