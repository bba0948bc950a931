/** Lets pending renders and touches run before the caller continues. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
