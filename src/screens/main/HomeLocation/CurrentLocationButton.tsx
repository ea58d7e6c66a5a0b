import { useState } from 'react';

import { Button, Notice } from '../../../components/common';
import { useServices, type LocationResult } from '../../../services';

type LookupStatus = LocationResult['status'] | 'idle' | 'locating';

const FAILURE_MESSAGES: Partial<Record<LookupStatus, string>> = {
  denied:
    'Airnook isn’t allowed to use your location. Type the coordinates below, or allow it in your phone’s settings.',
  unavailable:
    'Your phone couldn’t find its location. Try again, or type the coordinates below.',
};

export function CurrentLocationButton({
  onLocate,
}: {
  onLocate: (latitude: number, longitude: number) => void;
}) {
  const { locationProvider } = useServices();
  const [status, setStatus] = useState<LookupStatus>('idle');

  const requestLocation = async () => {
    setStatus('locating');
    const result = await locationProvider.getCurrentLocation();
    setStatus(result.status);
    if (result.status === 'available') {
      onLocate(result.latitude, result.longitude);
    }
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label="Use current location"
        loading={status === 'locating'}
        onPress={requestLocation}
      />
      <Notice
        tone="moderate"
        icon="map-marker-off-outline"
        message={FAILURE_MESSAGES[status]}
      />
    </>
  );
}
