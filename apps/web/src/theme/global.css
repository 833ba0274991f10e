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
