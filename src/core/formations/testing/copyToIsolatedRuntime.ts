import { runInNewContext } from "node:vm";

interface CompiledWorklet {
  __initData: { code: string };
  __closure: Record<string, unknown>;
}

function copyCapture(value: unknown): unknown {
  return typeof value === "function" ? copyToIsolatedRuntime(value) : JSON.parse(JSON.stringify(value));
}

/** Rebuilds `worklet` as the UI runtime does: from its source text and copies of its captures, with no module scope. */
export function copyToIsolatedRuntime<Worklet extends object>(worklet: Worklet): Worklet {
  const { __initData, __closure } = worklet as CompiledWorklet;
  const captures = Object.entries(__closure).map(([name, value]) => [name, copyCapture(value)]);
  return runInNewContext(`(${__initData.code})`).bind({ __closure: Object.fromEntries(captures) });
}
