import type { PermissionStatus } from '../../../src/services';
import { getInstallationId } from '../../../src/services/getInstallationId';
import { FakePushGateway } from '../../standIns/FakePushGateway';

const PERMISSION_STATUSES: Record<NotificationPermission, PermissionStatus> = {
  granted: 'granted',
  denied: 'denied',
  default: 'undetermined',
};

/** Stores its token in the browser and follows the browser's permission. */
export class BrowserPushGateway extends FakePushGateway {
  override async getPushToken(): Promise<string> {
    return getInstallationId(localStorage);
  }

  override async getPermissionStatus(): Promise<PermissionStatus> {
    return PERMISSION_STATUSES[Notification.permission];
  }

  override async requestPermission(): Promise<PermissionStatus> {
    return PERMISSION_STATUSES[await Notification.requestPermission()];
  }

  override async openSystemSettings(): Promise<void> {
    alert("Allow notifications in this browser's site settings.");
  }
}
