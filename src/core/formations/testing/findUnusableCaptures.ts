/** The captured names that the UI thread could not use: plain functions, and worklets declared after their caller. */
export function findUnusableCaptures(worklet: object): string[] {
  const closure: Record<string, unknown> = Reflect.get(worklet, "__closure");
  return Object.entries(closure).flatMap(([name, value]) => {
    if (value === undefined) return [name];
    if (typeof value !== "function") return [];
    return "__workletHash" in value ? findUnusableCaptures(value) : [name];
  });
}
