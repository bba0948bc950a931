import type { Router } from "express";
import request from "supertest";
import { expect, test } from "vitest";
import { createCoachHeaders, createConsoleClient } from "../testing/createConsoleClient";
import { createAdminRouter } from "./createAdminRouter";

type Method = "get" | "post" | "put";

/** Read from the router itself, so that a new route is covered without being listed here. */
function listRoutes(router: Router): { method: Method; path: string }[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return { method: route.stack[0]?.method as Method, path: route.path.replace(/:\w+/g, "1") };
    return "stack" in handle ? listRoutes(handle as Router) : [];
  });
}

function createClient() {
  const client = createConsoleClient();
  const routes = listRoutes(createAdminRouter(client.context));
  expect(routes.length).toBeGreaterThan(30);
  return { ...client, routes, changeRoutes: routes.filter(({ method }) => method !== "get") };
}

test("an athlete reaches no console route, with their token in the header or in the cookie", async () => {
  const { app, routes, signIn } = createClient();
  const { headers } = await signIn();
  const cookie = `onlevel_console=${headers.Authorization.replace("Bearer ", "")}`;
  for (const { method, path } of routes.filter((route) => !route.path.startsWith("/admin/sign-in"))) {
    const response = await request(app)[method](path).set(headers).set("Cookie", cookie);
    const expected = method === "get" ? [302, "/admin/sign-in"] : [401, undefined];
    expect([response.status, response.get("Location")], `${method} ${path}`).toEqual(expected);
  }
});

test("every change is refused without a CSRF token", async () => {
  const { app, changeRoutes, cookie } = createClient();
  for (const { method, path } of changeRoutes) {
    expect((await request(app)[method](path).set("Cookie", cookie)).status, `${method} ${path}`).toBe(403);
  }
});

test("every change is refused with another session's CSRF token", async () => {
  const { app, changeRoutes, cookie, context } = createClient();
  const csrfToken = createCoachHeaders(context)["X-CSRF-Token"];
  for (const { method, path } of changeRoutes) {
    const response = await request(app)[method](path).set("Cookie", cookie).type("form").send({ csrfToken });
    expect(response.status, `${method} ${path}`).toBe(403);
  }
});

test("a cross-site form, which arrives without the cookie, does not replace the cookie", async () => {
  const response = await request(createConsoleClient().app).post("/admin/sign-out");
  expect(response.get("Set-Cookie")).toBeUndefined();
});

test("no change answers a form without fields with a server error", async () => {
  const { changeRoutes, submitForm } = createClient();
  for (const { path } of changeRoutes.filter((route) => route.path !== "/admin/sign-out")) {
    expect((await submitForm(path)).status, path).toBeLessThan(500);
  }
});

test("pages allow only their own scripts and styles, and do not force https", async () => {
  const response = await createConsoleClient().getPage("/admin/inbox").expect("Cache-Control", "no-store");
  expect(response.get("Content-Security-Policy")).toBe(
    "default-src 'self';object-src 'none';base-uri 'none';form-action 'self';frame-ancestors 'none'",
  );
});

test("the sign-in page's stylesheets and font need no session", async () => {
  const { app } = createConsoleClient();
  const { text } = await request(app).get("/admin/sign-in");
  const paths = text.match(/(?<=rel="stylesheet" href=")[^"]+/g) ?? [];
  expect(paths).not.toEqual([]);
  for (const path of paths) await request(app).get(path).expect(200);
  await request(app).get("/admin/assets/inter/files/inter-latin-wght-normal.woff2").expect(200);
});

test("an unknown address shows a page, not JSON", async () => {
  const { text } = await createConsoleClient().getPage("/admin/unknown").expect(404);
  expect(text).toContain("This is no longer here");
});
