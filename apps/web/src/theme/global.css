@import '@mantine/core/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';

:root {
  --header-height: 3.5rem;
  --hairline: 1px solid var(--mantine-color-default-border);
  --floating-shadow: 0 2px 8px rgb(8 14 11 / 24%);
}

body {
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

/* Mantine draws these in white, whereas the primary colour is light in the dark theme. */
.mantine-Checkbox-icon,
.mantine-Radio-icon {
  color: var(--mantine-color-primary-contrast);
}

.mantine-Table-table {
  --table-border-color: var(--mantine-color-default-border);
}

.mantine-Modal-title {
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
  line-height: var(--mantine-h2-line-height);
  overflow-wrap: anywhere;
}

.mantine-Modal-content {
  /* In the dark theme, the overlay has almost the colour of the dialog. */
  box-shadow: 0 0 0 1px var(--mantine-color-default-border);
  /* Keeps the label and the error of a focused field clear of the sticky header and footer. */
  scroll-padding-block: 9rem 7rem;
}

.mantine-Notification-root {
  box-shadow: var(--floating-shadow);
}
