/* A question's thread. */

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
form:has(textarea:placeholder-shown) .with-reply,
form:not(:has(textarea:placeholder-shown)) .without-reply {
  display: none;
}

@media (width < 1100px) {
  .columns > aside {
    display: contents;
  }
  .question-context {
    order: -1;
  }
}
