/* The colours are those of the app's src/theme/colors.ts, light first. */
:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #0f172a);
  --surface: light-dark(#f8fafc, #1e293b);
  --input: light-dark(#eef2f7, #334155);
  --border: light-dark(#e2e8f0, #334155);
  --control: light-dark(#64748b, #8291a7);
  --primary: light-dark(#0f172a, #ffffff);
  --secondary: light-dark(#475569, #a8b5c7);
  --accent: light-dark(#166534, #22c55e);
  --accent-soft: light-dark(#dcf3e4, #143528);
  --on-accent: light-dark(#ffffff, #0f172a);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-soft: light-dark(#fde8e8, #45222b);
  --warning: light-dark(#854d0e, #fcd34d);
  --warning-soft: light-dark(#fef3c7, #3d331a);
  --plate: #f1f5f9;
  --on-plate: #0f172a;
  --tab-bar-height: calc(60px + env(safe-area-inset-bottom));
  scroll-padding-block: 16px 96px;
}

/* Elements */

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
progress {
  width: 100%;
  height: 6px;
  margin-top: 6px;
  appearance: none;
  border: 0;
  border-radius: 3px;
  overflow: hidden;
  background: var(--input);
  &::-webkit-progress-bar {
    background: var(--input);
  }
  &::-webkit-progress-value {
    background: var(--accent);
  }
  &::-moz-progress-bar {
    background: var(--accent);
  }
}
dialog {
  width: min(420px, 100% - 32px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
  &::backdrop {
    background: #000000a6;
  }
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

/* Page frame: a top bar and a tab bar on a phone, one sidebar on a laptop */

main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1120px;
  margin-inline: auto;
  padding: 16px 16px calc(var(--tab-bar-height) + 24px);
  &.narrow {
    max-width: 760px;
  }
}
.sidebar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px 8px 8px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  nav {
    position: fixed;
    z-index: 2;
    inset: auto 0 0;
    display: flex;
    height: var(--tab-bar-height);
    padding-bottom: env(safe-area-inset-bottom);
    border-top: 1px solid var(--border);
    background: var(--surface);
  }
  nav a {
    position: relative;
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 2px;
    color: var(--secondary);
    font-size: 11px;
    font-weight: 600;
    text-decoration: none;
    &[aria-current="page"] {
      color: var(--accent);
    }
  }
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  line-height: 1.25;
  text-decoration: none;
  img {
    border-radius: 10px;
  }
  strong {
    display: block;
    font-size: 17px;
    font-weight: 700;
  }
}
.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  small {
    display: none;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
.counter {
  position: absolute;
  top: 4px;
  left: calc(50% + 4px);
  min-width: 20px;
  padding-inline: 6px;
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 11px;
  line-height: 20px;
  text-align: center;
}
.back-link {
  display: flex;
  align-self: start;
  align-items: center;
  min-height: 44px;
  margin: -8px 0 -12px -6px;
  color: var(--secondary);
  font-weight: 500;
  text-decoration: none;
}
.signed-out {
  display: grid;
  align-content: center;
  min-height: 90dvh;
  .sidebar {
    justify-content: center;
    border: 0;
    background: none;
  }
  main {
    max-width: 440px;
    padding-bottom: 16px;
  }
  .card {
    padding: 24px;
  }
}

/* Layout */

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.columns {
  display: grid;
  align-items: start;
  gap: 16px;
}
.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(136px, 1fr));
  gap: 12px;
}
.tight {
  gap: 8px;
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  &.spread {
    justify-content: space-between;
  }
  &.end {
    justify-content: end;
  }
  &.fill > * {
    flex: 1 0 40%;
  }
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}
.scroller {
  position: relative;
  overflow-x: auto;
}

/* Controls */

.button,
.icon-button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--input);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  &:hover {
    filter: brightness(0.94);
  }
  &:active {
    opacity: 0.7;
  }
  &:disabled,
  &:has(:disabled) {
    opacity: 0.35;
    pointer-events: none;
  }
  &.primary {
    background: var(--accent);
    color: var(--on-accent);
  }
  &.danger {
    background: var(--danger-soft);
    color: var(--danger);
  }
  &.quiet {
    padding: 0;
    background: none;
    color: var(--accent);
  }
}
.icon-button {
  width: 44px;
  padding: 0;
  background: none;
  color: var(--secondary);
  &:hover {
    background: var(--input);
  }
}
.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  label {
    font-size: 13px;
    font-weight: 600;
  }
  input,
  select,
  textarea {
    width: 100%;
    min-height: 44px;
    padding: 9px 12px;
    border: 1px solid var(--control);
    border-radius: 12px;
    background: var(--background);
    color: inherit;
    font: inherit;
    font-size: 16px;
    outline-offset: -1px;
    resize: vertical;
    &::placeholder {
      color: var(--secondary);
      font-weight: 400;
    }
    &[aria-invalid] {
      border-color: var(--danger);
      outline-color: var(--danger);
    }
  }
  select {
    padding-right: 28px;
    appearance: none;
    background: var(--background) url("chevron.svg") no-repeat right 10px center / 16px;
    text-overflow: ellipsis;
  }
  textarea[rows="1"] {
    field-sizing: content;
    resize: none;
  }
  .code {
    font-size: 24px;
    font-variant-numeric: tabular-nums;
    letter-spacing: 0.4em;
    text-align: center;
  }
}
.search {
  display: flex;
  gap: 8px;
  .field {
    flex: 1;
  }
}
.chips {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  scrollbar-width: none;
  margin-inline: -16px;
  padding-inline: 16px;
  a {
    display: flex;
    flex: none;
    align-items: center;
    gap: 6px;
    min-height: 44px;
    padding: 0 16px;
    border: 1px solid var(--control);
    border-radius: 22px;
    color: inherit;
    font-size: 14px;
    font-weight: 600;
    text-decoration: none;
    outline-offset: -2px;
  }
  span {
    font-weight: 400;
  }
  [aria-current="true"] {
    border-color: var(--accent);
    background: var(--accent-soft);
    color: var(--accent);
  }
}
.pager {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 12px;
  span {
    grid-column: 2;
  }
  [rel="prev"] {
    justify-self: start;
  }
  [rel="next"] {
    justify-self: end;
  }
}
.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 24px 16px;
  border: 1px dashed var(--control);
  border-radius: 18px;
  text-align: center;
  &:hover {
    border-color: var(--accent);
  }
  .tile {
    margin-bottom: 8px;
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

/* Lists and messages */

.rows {
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  list-style: none;
  &:not(:has(li)) {
    display: none;
  }
  li + li {
    border-top: 1px solid var(--border);
  }
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
  &:is(a):is(:hover, :active) {
    background: var(--input);
  }
  > .icon {
    color: var(--secondary);
  }
  &:has(> .actions) {
    flex-wrap: wrap;
  }
  > .actions {
    margin-left: auto;
  }
}
.row-text {
  display: flex;
  flex: 1 1 140px;
  flex-direction: column;
}
.excerpt {
  overflow: hidden;
  color: var(--secondary);
  text-overflow: ellipsis;
  white-space: nowrap;
}
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 80px;
  height: 52px;
  overflow: hidden;
  border-radius: 10px;
  background: var(--input);
  color: var(--secondary);
  img {
    width: 80px;
    height: 52px;
    object-fit: cover;
  }
}
.tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  background: var(--accent-soft);
  color: var(--accent);
  &.date {
    font-size: 18px;
    font-weight: 700;
    line-height: 1.1;
    text-align: center;
    small {
      color: inherit;
      font-size: 11px;
      text-transform: uppercase;
    }
  }
}
.badge {
  flex: none;
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--input);
  color: var(--secondary);
  font-size: 12px;
  font-weight: 600;
  &.published,
  &.answered {
    background: var(--accent-soft);
    color: var(--accent);
  }
  &.scheduled,
  &.sent {
    background: var(--warning-soft);
    color: var(--warning);
  }
  &.withdrawn {
    background: var(--danger-soft);
    color: var(--danger);
  }
}
.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--input);
  font-weight: 500;
  &.success {
    background: var(--accent-soft);
    color: var(--accent);
  }
  &.warning {
    background: var(--warning-soft);
    color: var(--warning);
  }
  &.danger {
    background: var(--danger-soft);
    color: var(--danger);
  }
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 380px;
  margin: 56px auto;
  text-align: center;
  .tile {
    width: 64px;
    height: 64px;
    margin-bottom: 8px;
    border-radius: 18px;
  }
  .icon {
    width: 28px;
    height: 28px;
  }
  .button {
    margin-top: 8px;
  }
}
.message {
  display: grid;
  gap: 6px;
  margin-right: 24px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 18px 18px 18px 6px;
  background: var(--surface);
  img {
    display: block;
    max-height: 360px;
    margin-top: 6px;
    border-radius: 12px;
  }
  &.from-coach {
    margin-inline: 24px 0;
    border-color: transparent;
    border-radius: 18px 18px 6px;
    background: var(--accent-soft);
  }
}
.typed-text {
  white-space: pre-wrap;
}

/* Item editors */

.step {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.row-buttons {
  display: flex;
  justify-content: center;
}
.gallery-row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: end;
  gap: 4px 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  > div:not(.row-buttons) {
    flex: 1 1 160px;
  }
}
.grid {
  /* A table grows to its content anyway; stating a height lets each field fill its row. */
  height: 1px;
  border-collapse: collapse;
  th,
  td {
    padding: 2px;
    text-align: left;
    vertical-align: top;
  }
  thead th {
    color: var(--secondary);
    font-size: 13px;
  }
  td .field,
  th .field {
    min-width: 132px;
    color: var(--primary);
  }
  tbody th {
    position: sticky;
    z-index: 1;
    left: 0;
    background: var(--surface);
  }
  .slot {
    margin: 6px 4px 0 0;
  }
  .field textarea {
    padding-inline: 8px;
    border-radius: 8px;
  }
  th textarea {
    background: var(--input);
  }
  .field,
  textarea {
    flex: 1;
    height: 100%;
  }
  &.chart .field {
    width: 136px;
  }
  &.plan {
    width: 100%;
    table-layout: fixed;
    thead th:first-child {
      width: 42px;
    }
    td .field {
      min-width: 0;
    }
  }
}
form:has([name="discipline"] [value="4way"]:checked) .eight-way-only:not(:has([aria-invalid])) {
  display: none;
}
/* The colours are those of the app's src/core/formations/slots.ts. */
.slot {
  display: inline-grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  color: #0f172a;
  font-size: 12px;
  font-weight: 700;
  &[data-slot="P"] {
    background: #b91c1c;
    color: #ffffff;
  }
  &[data-slot="OF"] {
    background: #7dd3fc;
  }
  &[data-slot="IF"] {
    background: #f9a8d4;
  }
  &[data-slot="OC"] {
    background: #0d9488;
  }
  &[data-slot="IC"] {
    background: #1e40af;
    color: #ffffff;
  }
  &[data-slot="OR"] {
    background: #f97316;
  }
  &[data-slot="IR"] {
    background: #a78bfa;
  }
  &[data-slot="T"] {
    background: #fde047;
  }
}

/* Previews */

.table,
.prose table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
  th,
  td {
    min-width: 96px;
    padding: 8px 12px;
    border: 1px solid var(--border);
    text-align: left;
    vertical-align: top;
  }
  thead {
    background: var(--input);
  }
  &.even {
    min-width: 600px;
    table-layout: fixed;
  }
}
.prose {
  display: grid;
  gap: 12px;
  max-width: 680px;
  overflow-x: auto;
  font-size: 16px;
  h1 {
    font-size: 20px;
  }
  h2,
  h3 {
    margin-top: 8px;
  }
  blockquote {
    padding-left: 12px;
    border-left: 3px solid var(--accent);
    color: var(--secondary);
  }
  pre {
    overflow-x: auto;
  }
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  align-items: start;
  gap: 12px;
  &.large {
    grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  }
}
.figure {
  display: grid;
  gap: 6px;
  img {
    border-radius: 12px;
  }
}
.diagram-reference {
  display: grid;
  place-content: center;
  min-height: 128px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--plate);
  color: var(--on-plate);
  font-size: 13px;
  text-align: center;
  strong {
    font-size: 32px;
    line-height: 1.2;
  }
  small {
    color: inherit;
    font-size: 11px;
  }
}

@media (width < 1100px) {
  .columns > aside {
    display: contents;
  }
  .question-context {
    order: -1;
  }
}

@media (width < 600px) {
  .grid.plan {
    thead {
      display: none;
    }
    tr {
      display: grid;
      grid-template-columns: 40px 1fr 1fr;
      padding-block: 6px;
    }
    th {
      grid-row: span 2;
      padding-top: 20px;
    }
    td {
      display: flex;
      flex-direction: column;
      &::before {
        content: attr(data-label);
        color: var(--secondary);
        font-size: 12px;
      }
    }
    .field,
    textarea {
      flex: 1 0 auto;
      height: auto;
    }
  }
  .row:has(> .badge) {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 4px 0;
    .thumbnail {
      grid-row: span 2;
      margin-right: 12px;
    }
    .row-text,
    .badge {
      grid-column: 2;
    }
    .badge {
      justify-self: start;
    }
  }
  .chart tbody th {
    position: static;
  }
}

@media (width >= 900px) {
  .signed-in {
    display: grid;
    grid-template-columns: 216px 1fr;
    align-items: start;
    main {
      padding: 32px 32px 48px;
    }
    .sidebar {
      position: sticky;
      top: 0;
      flex-direction: column;
      align-items: stretch;
      gap: 24px;
      height: 100dvh;
      padding: 24px 12px 12px;
      border-right: 1px solid var(--border);
      border-bottom: 0;
    }
    .brand,
    .account {
      padding-left: 12px;
    }
  }
  .sidebar nav {
    position: static;
    flex: 1;
    flex-direction: column;
    gap: 4px;
    border: 0;
  }
  .sidebar nav a {
    flex: none;
    flex-direction: row;
    justify-content: start;
    gap: 12px;
    min-height: 44px;
    padding-inline: 12px;
    border-radius: 12px;
    font-size: 15px;
    &:hover {
      background: var(--input);
    }
    &[aria-current="page"] {
      background: var(--accent-soft);
    }
  }
  .counter {
    position: static;
    margin-left: auto;
  }
  .account small {
    display: block;
  }
  .grid .field textarea {
    font-size: 14px;
  }
}

@media (width >= 1100px) {
  .columns {
    grid-template-columns: 1fr 328px;
  }
}
