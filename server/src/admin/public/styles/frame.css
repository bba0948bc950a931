/* The page frame: a top bar and a tab bar on a phone, one sidebar on a laptop. */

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
    padding: 0 4px env(safe-area-inset-bottom);
    border-top: 1px solid var(--border);
    background: var(--surface);
  }
  nav a {
    position: relative;
    display: flex;
    flex: 1 1 auto;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 2px;
    min-width: 44px;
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
    padding: 0;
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
}
