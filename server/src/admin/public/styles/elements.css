/* Plain elements and text styles. */

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--primary);
  font:
    15px/1.5 "Inter Variable",
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 24px;
  line-height: 1.25;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 17px;
  font-weight: 600;
  &.large {
    font-size: 20px;
  }
}
h3,
strong,
th {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--accent);
}
small,
.hint {
  color: var(--secondary);
  font-size: 13px;
}
hr {
  width: 100%;
  border: 0;
  border-top: 1px solid var(--border);
}
img {
  max-width: 100%;
}
video {
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 12px;
  background: #000000;
}
:focus-visible,
label:has(input[type="file"]:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.secondary {
  color: var(--secondary);
}
.error {
  color: var(--danger);
  font-size: 13px;
  font-weight: 500;
}
.eyebrow {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  min-height: 0;
  padding: 0;
  border: 0;
  overflow: hidden;
  clip-path: inset(50%);
}
