import type {
  PermissionStatus,
  PushGateway,
  PushNotification,
  Subscribe,
  Unsubscribe,
} from '../../src/services';
import { createEmitter } from '../../src/services/createEmitter';

/** A notification centre in memory. */
export class FakePushGateway implements PushGateway {
  pushToken = 'fake-push-token';
  permissionStatus: PermissionStatus = 'granted';
  /** The user's answer to the permission prompt. */
  promptResult: PermissionStatus = 'granted';
  initialNotification: PushNotification | null = null;
  displayedNotifications: PushNotification[] = [];
  settingsOpenCount = 0;

  private readonly presses = createEmitter<PushNotification>();
  private readonly displayChanges = createEmitter<void>();

  readonly subscribeToPresses = this.presses.subscribe;
  readonly subscribeToDisplayChanges = this.displayChanges.subscribe;

  async getPushToken(): Promise<string> {
    return this.pushToken;
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.promptResult;
    }
    return this.permissionStatus;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  startReceiving(subscribe: Subscribe<PushNotification>): Unsubscribe {
    return subscribe(notification => this.emitNotification(notification));
  }

  async getInitialNotification(): Promise<PushNotification | null> {
    const notification = this.initialNotification;
    this.initialNotification = null;
    return notification;
  }

  async clearNotifications(): Promise<void> {
    this.setDisplayedNotifications([]);
  }

  async emitNotification(notification: PushNotification): Promise<void> {
    if ((await this.getPermissionStatus()) === 'granted') {
      this.dismissNotification(notification);
      this.setDisplayedNotifications([
        ...this.displayedNotifications,
        notification,
      ]);
    }
  }

  pressNotification(notification: PushNotification): void {
    this.dismissNotification(notification);
    this.presses.emit(notification);
  }

  dismissNotification(notification: PushNotification): void {
    this.setDisplayedNotifications(
      this.displayedNotifications.filter(({ id }) => id !== notification.id),
    );
  }

  private setDisplayedNotifications(notifications: PushNotification[]): void {
    this.displayedNotifications = notifications;
    this.displayChanges.emit();
  }
}
