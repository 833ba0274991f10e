.workspace,
.queue,
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.queue,
.columns {
  gap: var(--mantine-spacing-lg);
  align-items: start;
}

.navigation {
  border-bottom: var(--hairline);
}

.navigation :is(a, button) {
  min-height: 44px;
  padding-inline: var(--mantine-spacing-md);
  outline-offset: -2px;
}

.itemDetails {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-md);
  align-items: flex-start;
}

.itemDetails > * {
  flex: 3 1 24rem;
  min-width: 0;
}

.itemDetails > .mapFrame {
  flex: 2 1 17rem;
}

.mapSearch {
  position: absolute;
  inset: var(--mantine-spacing-sm) 4.25rem auto var(--mantine-spacing-sm);
  z-index: 2;
}

.typeFilter {
  display: flex;
  gap: var(--mantine-spacing-xs);
  /* Prevents `overflow-x` from clipping the focus ring. */
  margin: -4px calc(-1 * var(--mantine-spacing-md));
  padding: 4px var(--mantine-spacing-md);
  overflow-x: auto;
}

.typeFilter > * {
  flex: none;
}

.queueList {
  max-height: 9rem;
  overflow-y: auto;
  border-block: var(--hairline);
}

.queueList > * + * {
  border-top: var(--hairline);
}

.mapFrame {
  height: 22rem;
  margin-block: 4px;
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--mantine-radius-sm);
}

.dialogFooter {
  position: sticky;
  bottom: 0;
  z-index: 3;
  margin-bottom: calc(-1 * var(--mantine-spacing-md));
  padding-block: var(--mantine-spacing-sm);
  border-top: var(--hairline);
  background: var(--mantine-color-body);
}

.concurrentChange {
  padding-inline: 4px;
  border-radius: 4px;
  background: var(--mantine-color-warning-light);
  color: var(--mantine-color-warning-light-color);
  box-decoration-break: clone;
}

.dataTable td {
  overflow-wrap: anywhere;
}

.rowActions > div {
  display: flex;
  gap: var(--mantine-spacing-xs);
}

.rowActions :is(a, button) {
  padding-inline: var(--mantine-spacing-sm);
}

/* In a narrow viewport, each row becomes a block of labelled values above its actions. */
@media (width < 48em) {
  .dataTable thead {
    display: none;
  }

  .dataTable tr {
    display: flex;
    flex-wrap: wrap;
    gap: var(--mantine-spacing-xs) var(--mantine-spacing-md);
    padding-block: var(--mantine-spacing-sm);
  }

  .dataTable td {
    flex: 1 1 9rem;
    padding: 0;
  }

  .dataTable td:not([data-label]) {
    flex-basis: 100%;
  }

  .dataTable td:has(.cellValue:empty),
  .rowActions:has(> :empty) {
    display: none;
  }

  .dataTable td[data-label]::before {
    content: attr(data-label);
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
  }

  .rowActions > div {
    flex-wrap: wrap;
  }

  .rowActions :is(a, button) {
    min-height: 44px;
  }
}

/* In a narrow viewport, the buttons would otherwise push what they decide below the fold. */
@media (width < 48em) {
  .itemActions {
    position: sticky;
    bottom: 0;
    z-index: 1;
    order: 1;
    margin: 0 calc(-1 * var(--mantine-spacing-md)) calc(-1 * var(--mantine-spacing-md));
    padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
    border-top: var(--hairline);
    background: var(--mantine-color-body);
  }

  .itemActions button {
    flex: auto;
    padding-inline: var(--mantine-spacing-sm);
  }
}

@media (min-width: 48em) {
  .dataTable tbody tr:hover {
    background: var(--mantine-color-default-hover);
  }

  .dataTable td:not(.rowActions) {
    min-width: 7rem;
    max-width: 24rem;
  }

  .dataTable [data-numeric] {
    text-align: right;
  }

  .rowActions {
    width: 0;
  }

  .rowActions > div {
    justify-content: flex-end;
  }

  .rowActions > div > * {
    flex: none;
  }
}

@media (48em <= width < 75em) {
  .rowActions > div {
    flex-direction: column;
  }
}

@media (width < 62em) {
  .sectionLinks[data-expanded='false'] {
    display: none;
  }
}

@media (min-width: 62em) {
  .workspace {
    grid-template-columns: 14rem minmax(0, 1fr);
    min-height: calc(100dvh - var(--header-height));
  }

  .navigation {
    border-right: var(--hairline);
    border-bottom: none;
  }

  .sectionLinks {
    position: sticky;
    top: 0;
    padding-block: var(--mantine-spacing-sm);
  }

  .queue {
    grid-template-columns: 15rem minmax(0, 1fr);
  }

  .queueList {
    max-height: max(20rem, 100dvh - 22rem);
  }

  .typeFilter {
    flex-wrap: wrap;
  }

  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
