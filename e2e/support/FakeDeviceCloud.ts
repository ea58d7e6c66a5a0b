import type { Device, DeviceKind, Metric } from '../../src/types/api';
import type { Account } from './accounts';
import type { ApiClient } from './ApiClient';

type Readings = Partial<Record<Metric, number>>;

interface FakeDeviceOptions {
  kind?: DeviceKind;
  serial?: string;
  /** False for a device that has never reported. */
  reporting?: boolean;
  /** False for a device whose only readings are those that the test sends. */
  generatesReadings?: boolean;
}

interface ClaimOptions extends FakeDeviceOptions {
  name?: string;
  homeId?: string;
  room?: string;
  groupId?: string;
}

interface HasSerial {
  serial: string;
}

/** Drives fake devices. Each call returns once ingest has stored its effect. */
export class FakeDeviceCloud {
  constructor(private readonly api: ApiClient) {}

  /** Creates an unclaimed device, by default a purifier. */
  createDevice(options: FakeDeviceOptions = {}): Promise<HasSerial> {
    return this.api.post('/dev/devices', { kind: 'purifier', ...options });
  }

  /** Creates a device and claims it for `account`. */
  async addDevice(
    account: Account,
    options: ClaimOptions = {},
  ): Promise<Device> {
    const {
      name = 'Bedroom',
      homeId = account.homeId,
      room,
      groupId,
      ...deviceOptions
    } = options;
    const { serial } = await this.createDevice(deviceOptions);
    const claim = { serial, name, homeId, room, groupId };
    return account.api.post('/devices/claim', claim);
  }

  sendReadings(device: HasSerial, readings: Readings) {
    return this.sendAction(device, 'readings', { readings });
  }

  sendHistory(
    device: HasSerial,
    rows: { at: Date | string; readings: Readings }[],
  ) {
    return this.sendAction(device, 'history', { rows });
  }

  setState(
    device: HasSerial,
    state: Partial<Pick<Device, 'power' | 'mode' | 'fanSpeed' | 'wearing'>>,
  ) {
    return this.sendAction(device, 'state', state);
  }

  /** Sets the usage of the device's first consumable. */
  setFilterHours(device: HasSerial, usedHours: number) {
    return this.sendAction(device, 'filter-hours', { usedHours });
  }

  /** Stops the reports, and backdates the last one by `minutesAgo`. */
  stopReporting(device: HasSerial, minutesAgo = 6) {
    return this.sendAction(device, 'stop', { minutesAgo });
  }

  resumeReporting(device: HasSerial) {
    return this.sendAction(device, 'resume', {});
  }

  /** With null, the device confirms no command. */
  setConfirmationDelay(device: HasSerial, delaySeconds: number | null) {
    return this.sendAction(device, 'confirmations', { delaySeconds });
  }

  private async sendAction(
    { serial }: HasSerial,
    action: string,
    body: object,
  ) {
    await this.api.post(`/dev/devices/${serial}/${action}`, body);
  }
}
