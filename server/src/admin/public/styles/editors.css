/* The forms of a gallery, a plan and a chart. */

.step {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.hint code {
  display: inline-block;
}
summary {
  padding-block: 11px;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
.row-buttons {
  display: flex;
  justify-content: center;
}
.gallery-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  .thumbnail {
    width: 104px;
  }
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

@media (width < 600px) {
  .grid.plan {
    thead {
      display: none;
    }
    tr {
      display: grid;
      grid-template-columns: 40px 1fr;
      padding-block: 6px;
    }
    th {
      grid-row: span 4;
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
  .gallery-row > div:not(.row-buttons) {
    flex-basis: 100%;
    order: 1;
  }
  .chart tbody th {
    position: static;
  }
}

@media (width >= 900px) {
  .grid .field textarea {
    font-size: 14px;
  }
}

@media (width >= 1100px) {
  /* Save stays in view beside a long plan or gallery. */
  form.columns > .stack:last-child {
    align-self: stretch;
    > .card:last-child {
      position: sticky;
      top: 16px;
    }
  }
}
