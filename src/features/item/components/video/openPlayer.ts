import { router } from "expo-router";

export function openPlayer(itemId: string): void {
  router.push(`/player/${encodeURIComponent(itemId)}`);
}
