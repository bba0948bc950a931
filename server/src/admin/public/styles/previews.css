/* The previews of an article, a gallery, a plan and a chart. */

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
