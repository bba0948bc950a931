import { isOpenableLink } from "./isOpenableLink";

test.each(["https://example.com", "HTTP://example.com/a", "mailto:coach@example.com"])("accepts %s", (href) => {
  expect(isOpenableLink(href)).toBe(true);
});

test.each(["javascript:alert(1)", "tel:1", "onlevel://item/1", "file:///a", "/a", "x:https://a", "https://", ""])(
  "rejects %j",
  (href) => {
    expect(isOpenableLink(href)).toBe(false);
  },
);
