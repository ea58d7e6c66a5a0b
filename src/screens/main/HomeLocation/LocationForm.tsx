import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import {
  LinkCard,
  Screen,
  SectionHeading,
  showToast,
  TextField,
} from '../../../components/common';
import { FormFooter } from '../../../components/forms/FormFooter';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUpdateHome } from '../../../hooks/useHomeSettings';
import type { Home } from '../../../types/api';
import { formatNumberInput, roundNumber } from '../../../utils/numbers';
import {
  locationSchema,
  parseCoordinate,
  splitCoordinatePair,
  type Axis,
} from './coordinates';
import { CurrentLocationButton } from './CurrentLocationButton';

export const TITLE = 'Home location';

// About 100 m, which is finer than any forecast.
const CURRENT_LOCATION_FRACTION_DIGITS = 3;
// The decimal pad of iOS has no minus key.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const FIELDS = [
  { name: 'lat', label: 'Latitude', icon: 'latitude', example: 51.507 },
  { name: 'lon', label: 'Longitude', icon: 'longitude', example: -0.128 },
] as const;

export function LocationForm({ home }: { home: Home }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const updateHome = useUpdateHome(home.id);
  const form = useForm({
    resolver: yupResolver(locationSchema),
    defaultValues: {
      lat: home.lat === null ? '' : formatNumberInput(home.lat),
      lon: home.lon === null ? '' : formatNumberInput(home.lon),
    },
  });

  const submit = useFormSubmit(form, async ({ lat, lon }) => {
    const changes = {
      lat: parseCoordinate(lat, 'lat'),
      lon: parseCoordinate(lon, 'lon'),
    };
    await updateHome.mutateAsync(changes);
    showToast({ title: 'Location saved' });
    closeScreen();
  });

  const fillFields = (values: Record<Axis, string>) =>
    FIELDS.forEach(({ name }) =>
      form.setValue(name, values[name], {
        shouldDirty: true,
        shouldValidate: true,
      }),
    );

  const formatDegrees = (degrees: number) =>
    formatNumberInput(roundNumber(degrees, CURRENT_LOCATION_FRACTION_DIGITS));

  return (
    <Screen
      testID="home-location-screen"
      title={TITLE}
      subtitle={home.name}
      onBack={navigation.goBack}
      footer={
        <FormFooter
          control={form.control}
          label="Save location"
          onSubmit={submit}
        />
      }
    >
      <LinkCard
        icon="home-map-marker"
        tone="info"
        title="For the weather and outdoor air"
        message="People you share a device with only see the rough area."
      />
      <CurrentLocationButton
        onLocate={(latitude, longitude) =>
          fillFields({
            lat: formatDegrees(latitude),
            lon: formatDegrees(longitude),
          })
        }
      />
      <SectionHeading title="Coordinates" />
      {FIELDS.map(({ name, label, icon, example }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={label}
              icon={icon}
              placeholder={`For example ${formatNumberInput(example)}`}
              hint={
                name === 'lon'
                  ? 'You can paste both numbers from a map app at once.'
                  : undefined
              }
              value={field.value}
              error={fieldState.error?.message}
              keyboardType={KEYBOARD_TYPE}
              autoCorrect={false}
              returnKeyType={name === 'lat' ? 'next' : 'done'}
              submitBehavior={name === 'lat' ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={
                name === 'lat' ? () => form.setFocus('lon') : submit
              }
              onChangeText={text => {
                const isPaste = text.length > field.value.length + 1;
                const pair = isPaste ? splitCoordinatePair(text) : null;
                return pair ? fillFields(pair) : field.onChange(text);
              }}
            />
          )}
        />
      ))}
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
}
