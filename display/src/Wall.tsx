import { createApiClient } from '@alcove/shared/api/client';
import { registerDeviceEndpoint } from '@alcove/shared/contract/devices';
import type { DeviceType } from '@alcove/shared/contract/roles';
import { useState } from 'react';
import { PairedWall } from './device/PairedWall';
import { useServices } from './services';
import { PairingScreen } from './setup/PairingScreen';
import { writeRegistration, type Registration } from './setup/registration';
import { TypeChooser } from './setup/TypeChooser';

/** Moves between choosing a type, showing a pairing code and showing the household. */
export function Wall({ initialRegistration }: { initialRegistration: Registration | null }) {
  const { apiUrl, keyValueStorage } = useServices();
  const [registration, setRegistration] = useState(initialRegistration);

  async function saveRegistration(updated: Registration | null) {
    await writeRegistration(keyValueStorage, updated);
    setRegistration(updated);
  }

  async function registerDevice(type: DeviceType) {
    const credentials = await createApiClient({ baseUrl: apiUrl }).call(registerDeviceEndpoint, {
      body: { type },
    });
    await saveRegistration({ ...credentials, type, householdId: null });
  }

  if (!registration) return <TypeChooser onChoose={registerDevice} />;
  const { deviceId, householdId, type } = registration;
  if (householdId) {
    return (
      <PairedWall
        key={deviceId}
        registration={registration}
        householdId={householdId}
        onRemoved={() => saveRegistration({ ...registration, householdId: null })}
      />
    );
  }
  return (
    <PairingScreen
      registration={registration}
      onPaired={(pairedId) => saveRegistration({ ...registration, householdId: pairedId })}
      onSecretRevoked={() => registerDevice(type)}
      onChangeType={() => saveRegistration(null)}
    />
  );
}
