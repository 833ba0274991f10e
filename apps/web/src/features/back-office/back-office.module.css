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

.workspace table {
  --table-border-color: var(--mantine-color-default-border);
}

.navigation {
  display: flex;
  overflow-x: auto;
  border-bottom: var(--hairline);
}

.navigation > a {
  flex: none;
  width: auto;
  min-height: 44px;
}

.queueList {
  max-height: 14rem;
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

.polygon {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
  fill: var(--mantine-color-primary-filled);
  fill-opacity: 0.2;
  fill-rule: evenodd;
  stroke: var(--mantine-color-primary-filled);
  stroke-width: 2;
}

.vertex {
  width: 16px;
  height: 16px;
  border: 3px solid var(--mantine-color-primary-filled);
  border-radius: 50%;
  background: var(--mantine-color-body);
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

@media (min-width: 62em) {
  .workspace {
    grid-template-columns: 14rem minmax(0, 1fr);
    min-height: calc(100dvh - var(--header-height));
  }

  .navigation {
    flex-direction: column;
    padding-block: var(--mantine-spacing-sm);
    border-right: var(--hairline);
    border-bottom: none;
  }

  .queue {
    grid-template-columns: 18rem minmax(0, 1fr);
  }

  .queueList {
    max-height: 40rem;
  }

  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
