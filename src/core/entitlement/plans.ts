import type { Entitlement } from "../../api/types";

export type Plan = Exclude<Entitlement["plan"], "none">;

export const PLANS: readonly Plan[] = ["four_way", "eight_way"];

export const PLAN_LABELS: Record<Plan, string> = { four_way: "4-way plan", eight_way: "8-way plan" };
