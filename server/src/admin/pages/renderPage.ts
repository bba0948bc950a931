import { join } from "node:path";
import { Eta } from "eta";
import type { Response } from "express";
import { createFormatters } from "./createFormatters";
import { LABELS } from "./labels";
import { getRequestTimeZone } from "./localTime";
import { NOTICES, type NoticeName } from "./notices";
import type { FormState } from "./parseForm";

/** `<%= %>` escapes. `<%~ %>` does not, and is used only for other templates and for `renderMarkdown`. */
const TEMPLATES = new Eta({
  views: join(import.meta.dirname, "../views"),
  cache: true,
  autoFilter: true,
  filterFunction: (value) => String(value ?? ""),
});

export function renderTemplate(templateName: string, data: object): string {
  return TEMPLATES.render(`/${templateName}`, data);
}

/** Sends a template, which also receives the session's locals, the labels and formatters in the coach's time zone. */
export function renderPage(response: Response, templateName: string, data: object = {}): void {
  const { query } = response.req;
  const timeZone = getRequestTimeZone(response.req);
  const [noticeName, notice] = Object.entries(NOTICES).find(([name]) => name === query.notice) ?? [];
  const sharedData = {
    ...response.locals,
    ...createFormatters(timeZone),
    labels: LABELS,
    timeZone,
    noticeName,
    notice,
  };
  response.send(renderTemplate(templateName, { ...sharedData, values: {}, ...data }));
}

/** Sends a page whose fields show `values` and, beside each, its entry in `errors`. */
export function renderForm<Data extends FormState>(
  response: Response,
  templateName: string,
  data: Data,
  status: number = data.errors ? 422 : 200,
): void {
  renderPage(response.status(status), templateName, data);
}

export function redirectWithNotice(response: Response, path: string, noticeName: NoticeName): void {
  response.redirect(303, `${path}${path.includes("?") ? "&" : "?"}notice=${noticeName}`);
}
