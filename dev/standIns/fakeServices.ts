import type {
  BackgroundConnection,
  Clipboard,
  FileDownload,
  FileSharer,
  FileShareResult,
  LocationProvider,
  LocationResult,
  NetworkMonitor,
  Unsubscribe,
} from '../../src/services';
import { createEmitter } from '../../src/services/createEmitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly changes = createEmitter<boolean>();

  readonly subscribe = (
    listener: (isConnected: boolean) => void,
  ): Unsubscribe => {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  };

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}

export class FakeBackgroundConnection implements BackgroundConnection {
  isSupported = true;
  isRunning = false;

  async start(): Promise<void> {
    this.isRunning = true;
  }

  async stop(): Promise<void> {
    this.isRunning = false;
  }
}

export class FakeLocationProvider implements LocationProvider {
  result: LocationResult = {
    status: 'available',
    latitude: 51.5072,
    longitude: -0.1276,
  };

  async getCurrentLocation(): Promise<LocationResult> {
    return this.result;
  }
}

export class FakeFileSharer implements FileSharer {
  result: FileShareResult = { status: 'shared' };
  readonly downloads: FileDownload[] = [];

  async downloadAndShare(download: FileDownload): Promise<FileShareResult> {
    this.downloads.push(download);
    return this.result;
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}
