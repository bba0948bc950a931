import { router } from "expo-router";
import type { Formation } from "../../api/types";

export function openFormation({ discipline, code }: Pick<Formation, "discipline" | "code">): void {
  router.push(`/formation/${discipline}/${encodeURIComponent(code)}`);
}
