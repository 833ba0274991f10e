.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--mantine-spacing-xs);
}

@media (width < 36em) {
  .actions > * {
    flex: auto;
    padding-inline: var(--mantine-spacing-sm);
  }
}
