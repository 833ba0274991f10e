.map {
  height: 45dvh;
  min-height: 15rem;
  border-bottom: var(--hairline);
}

.panel {
  display: flex;
  flex-direction: column;
}

.panel > * {
  flex-shrink: 0;
}

@media (width >= 48em) {
  .layout {
    display: grid;
    grid-template: 'panel map' calc(100dvh - var(--header-height)) / 26rem minmax(0, 1fr);
  }

  .map {
    grid-area: map;
    height: auto;
    border-bottom: none;
  }

  .panel {
    position: relative;
    grid-area: panel;
    overflow-y: auto;
    border-right: var(--hairline);
  }
}

/* The panel precedes the map in the document, so that it precedes the markers in the tab order. */
@media (width < 48em) {
  .layout {
    display: flex;
    flex-direction: column-reverse;
  }
}

/* Prevents `.mainAction` from overlapping a focused field and its error. */
:root:has(.mainAction),
.panel {
  scroll-padding-bottom: 7rem;
}

.mainAction {
  position: sticky;
  bottom: 0;
  /* The labels of a `SegmentedControl` have `z-index: 2`. */
  z-index: 3;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-top: var(--hairline);
  background: var(--mantine-color-body);
}

.mainAction :global(.mantine-Button-label) {
  line-height: 1.1;
  white-space: normal;
}

.list {
  margin: 0 0 -1px;
  padding: 0;
  border-top: var(--hairline);
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  border-bottom: var(--hairline);
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}

.row:hover,
.typeOption:hover {
  background: var(--mantine-color-default-hover);
}

.typeGrid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 100%), 1fr));
  gap: var(--mantine-spacing-xs);
  margin-top: 4px;
}

.typeOption {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  min-height: 2.75rem;
  padding: 4px var(--mantine-spacing-xs);
  border: var(--hairline);
  font-size: var(--mantine-font-size-sm);
  line-height: 1.15;
}

.typeOption[data-checked] {
  border-color: var(--mantine-color-primary-filled);
  background: var(--mantine-color-primary-light);
  box-shadow: inset 0 0 0 1px var(--mantine-color-primary-filled);
}

/* The padding prevents `overflow-x` from clipping the focus ring. */
.typeChips {
  display: flex;
  gap: 6px;
  margin: -4px calc(-1 * var(--mantine-spacing-md));
  padding: 4px var(--mantine-spacing-md);
  overflow-x: auto;
}

.typeChips .typeOption {
  flex: none;
  width: auto;
  padding-right: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-xl);
}

@media (width >= 48em) {
  .typeChips {
    flex-wrap: wrap;
  }

  .typeChips .typeOption {
    gap: 6px;
    min-height: 0;
    padding: 2px 10px 2px 2px;
  }
}

.fact {
  display: flex;
  justify-content: space-between;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-xs) 0;
  border-bottom: var(--hairline);
}

.appSection {
  padding: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-primary-light);
}

/* In pixels, like the cluster radius, so that large text does not make clusters overlap. */
.cluster {
  border-radius: 50%;
  font-size: 13px;
  background: var(--mantine-color-primary-filled);
  color: var(--mantine-color-primary-contrast);
  font-weight: 700;
  text-align: center;
}
