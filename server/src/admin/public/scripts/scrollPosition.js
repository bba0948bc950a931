const STORAGE_KEY = "scrollPosition";
const CHART_SELECTOR = ".scroller:has(.chart)";

/**
 * A grid button reloads the page, which should come back where it was, or at the column that the button added.
 * @param {SubmitEvent} event
 */
export function saveScrollPosition({ submitter }) {
  if (!(submitter instanceof HTMLButtonElement) || !submitter.hasAttribute("data-keep-scroll")) return;
  const chart = document.querySelector(CHART_SELECTOR);
  const chartLeft = submitter.value.startsWith("add:nextExits") ? chart?.scrollWidth : chart?.scrollLeft;
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ pageTop: scrollY, chartLeft }));
}

export function restoreScrollPosition() {
  const json = sessionStorage.getItem(STORAGE_KEY);
  if (json === null) return;
  sessionStorage.removeItem(STORAGE_KEY);
  const { pageTop, chartLeft } = JSON.parse(json);
  scrollTo({ top: pageTop });
  document.querySelector(CHART_SELECTOR)?.scrollTo({ left: chartLeft });
}
