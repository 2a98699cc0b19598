export interface PushMessage {
  text: string;
}

export interface PushService {
  /** Resolves to this device's token, or to null if permission is denied. */
  register(): Promise<string | null>;
  /** Returns the function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** Has no vendor behind it: messages come only from `deliver`, and only while the app is open. */
export class LocalPushService implements PushService {
  isPermitted = true;
  private readonly handlers = new Set<(message: PushMessage) => void>();

  async register(): Promise<string | null> {
    return this.isPermitted ? 'local-push-token' : null;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  deliver(message: PushMessage): void {
    for (const handler of this.handlers) handler(message);
  }
}

export const pushService: PushService = new LocalPushService();
