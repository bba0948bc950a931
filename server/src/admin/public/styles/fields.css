/* Form fields and the drop zone. */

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
    background: var(--background) url("../chevron.svg") no-repeat right 10px center / 16px;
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
