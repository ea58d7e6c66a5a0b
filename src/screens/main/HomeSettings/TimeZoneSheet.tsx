import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  OptionSheet,
  QueryContent,
  showToast,
  SkeletonList,
  Stack,
  TextField,
  Typography,
} from '../../../components/common';
import { showSaveFailure } from '../../../components/forms/showSaveFailure';
import { useTimeZones, useUpdateHome } from '../../../hooks/useHomeSettings';
import { spacing } from '../../../theme';
import type { Home } from '../../../types/api';
import { getPhoneTimeZone } from '../../../utils/timeZone';
import { formatTimeZone, searchTimeZones } from './timeZoneNames';

interface TimeZoneSheetProps {
  visible: boolean;
  home: Home;
  onClose: () => void;
}

export function TimeZoneSheet({ visible, home, onClose }: TimeZoneSheetProps) {
  const timeZonesQuery = useTimeZones();
  const updateHome = useUpdateHome(home.id);
  const [searchText, setSearchText] = useState('');
  const matches = searchTimeZones(timeZonesQuery.data ?? [], searchText, [
    home.timeZone,
    getPhoneTimeZone(),
  ]);

  function saveTimeZone(timeZone: string): void {
    updateHome.mutate(
      { timeZone },
      {
        onSuccess: () =>
          showToast({
            title: 'Time zone saved',
            message: 'Timed scenarios now follow it.',
          }),
        onError: showSaveFailure,
      },
    );
  }

  return (
    <OptionSheet
      visible={visible}
      title="Time zone"
      options={matches.map(value => ({ value, label: formatTimeZone(value) }))}
      value={home.timeZone}
      onSelect={saveTimeZone}
      onClose={() => {
        setSearchText('');
        onClose();
      }}
      header={
        <Stack style={styles.header}>
          <TextField
            label="Search time zones"
            labelHidden
            icon="magnify"
            placeholder="Search for a large city"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
          <QueryContent
            query={timeZonesQuery}
            skeleton={<SkeletonList count={5} height={44} />}
          >
            {() =>
              matches.length === 0 && (
                <Typography color="secondary" align="center">
                  No match. Try the largest city that shares your time.
                </Typography>
              )
            }
          </QueryContent>
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.xs } });
