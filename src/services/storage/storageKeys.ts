/** Settings of the phone, shared by every user of it. */
export type DeviceKey = "installMarker" | "theme";

/** What a user made. It exists only on this phone, and nothing but Delete account removes it. */
export type DataKey =
  | "preferences"
  | "downloads"
  | "playbackPositions"
  | "flashCardProgress"
  | "draws"
  | `draws/${string}`
  | `timerResults/${string}`
  | "questionOutbox"
  | "questionDraft"
  | "questionReadMarkers"
  | "pendingPurchases"
  | "entitlement";

/** Copies of the server's data. They can be fetched again, so they give way when storage is full. */
export type CacheKey = "catalogue" | `catalogue/${string}` | "news" | "events" | "questions" | `replies/${string}`;
