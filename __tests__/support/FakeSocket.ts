type Listener = (...args: any[]) => void;

/** The part of a Socket.IO client that the app uses. */
export class FakeSocket {
  active = true;
  connected = false;

  private listeners = new Map<string, Listener>();
  private anyListener?: Listener;

  constructor(private readonly canConnect: () => boolean) {
    this.connect();
  }

  on(name: string, listener: Listener) {
    this.listeners.set(name, listener);
  }

  onAny(listener: Listener) {
    this.anyListener = listener;
  }

  connect() {
    this.active = true;
    Promise.resolve().then(() => {
      if (this.active) {
        this.connected = this.canConnect();
        this.listeners.get(this.connected ? 'connect' : 'connect_error')?.();
      }
    });
    return this;
  }

  disconnect() {
    this.close('io client disconnect');
    return this;
  }

  close(
    reason: 'io client disconnect' | 'io server disconnect' | 'transport close',
  ) {
    this.active = reason === 'transport close';
    this.connected = false;
    this.listeners.get('disconnect')?.(reason);
  }

  receive(name: string, payload: unknown) {
    if (this.connected) {
      this.anyListener?.(name, payload);
    }
  }
}
