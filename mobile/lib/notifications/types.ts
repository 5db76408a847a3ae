export interface PushMessage {
  orderId: string;
  title: string;
  body: string;
}

/** Where news of orders comes from. A push vendor would be another implementation of this. */
export interface PushNotifier {
  /** Asks for the system's permission if need be, and says whether there is any. Call it from a tap. */
  register(): Promise<boolean>;
  /** Gives a way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export type Permission = 'granted' | 'unasked' | 'refused';

/** The system's own place for notifications. */
export interface Tray {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** Rejects where the system cannot show it. */
  show(message: PushMessage): Promise<void>;
  /** Calls `handler` when a notification is tapped. Gives a way to stop listening. */
  onOpen(handler: (orderId: string) => void): () => void;
}
