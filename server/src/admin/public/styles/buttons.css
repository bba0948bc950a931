/* Buttons, and links that look like them. */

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
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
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
