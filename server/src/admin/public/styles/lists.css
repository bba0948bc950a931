/* Lists and their rows. */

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
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: 8px;
  background: var(--input);
  color: var(--secondary);
  img {
    width: 100%;
    aspect-ratio: 16 / 9;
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

@media (width < 600px) {
  .row:has(> .actions) .thumbnail:not(:has(img)) {
    display: none;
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
}

@media (width >= 900px) {
  .thumbnail {
    width: 96px;
  }
}
