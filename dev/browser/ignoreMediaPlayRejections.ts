/**
 * expo-video's browser build drops the promise of `video.play()`, so a failed or interrupted load surfaces as an
 * unhandled rejection as well as the status that the app handles.
 */
export function ignoreMediaPlayRejections(): void {
  window.addEventListener("unhandledrejection", (event) => {
    const isPlayRejection =
      event.reason instanceof DOMException && /play\(\) request|no supported source/.test(event.reason.message);
    if (isPlayRejection) event.preventDefault();
  });
}
