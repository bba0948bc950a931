import type { BillingService } from "../ports/BillingService";
import type { CrashReporter } from "../ports/CrashReporter";
import type { FileStore } from "../ports/FileStore";
import type { KeyValueStorage } from "../ports/KeyValueStorage";
import type { MediaPicker } from "../ports/MediaPicker";
import type { NetworkMonitor } from "../ports/NetworkMonitor";
import type { ShareSheet } from "../ports/ShareSheet";
import type { TokenStore } from "../ports/TokenStore";

/** Everything that an entry point or a test hands to the app. */
export interface Adapters {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  keyValueStorage: KeyValueStorage;
  tokenStore: TokenStore;
  fileStore: FileStore;
  shareSheet: ShareSheet;
  mediaPicker: MediaPicker;
  networkMonitor: NetworkMonitor;
  crashReporter: CrashReporter;
  billing: BillingService;
  /** Opens the page of the store on which the user changes or cancels a subscription. */
  openSubscriptionSettings: () => Promise<void>;
  /** Deletes cached images, shared exports and picked media, which the system keeps outside `fileStore`. */
  clearTemporaryFiles: () => Promise<void>;
  subscribeToForeground: (listener: () => void) => () => void;
  lockOrientation: (orientation: "portrait" | "landscape") => Promise<void>;
  getCurrentTime: () => Date;
  createUuid: () => string;
  /** Returns an integer from 0 to `exclusiveMax - 1`. */
  getRandomInt: (exclusiveMax: number) => number;
}
