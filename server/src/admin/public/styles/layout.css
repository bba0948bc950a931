/* Containers that arrange their children. */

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
  &.fill > * {
    flex: 1 0 40%;
    min-width: fit-content;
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

@media (width >= 1100px) {
  .columns {
    grid-template-columns: 1fr 328px;
  }
}
