/* What reports a state: progress, dialogs, badges, notices and empty lists. */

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
