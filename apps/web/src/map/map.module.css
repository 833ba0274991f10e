.frame {
  position: relative;
  height: 100%;
  isolation: isolate;
  background: var(--mantine-color-default-hover);
}

.zoomButtons {
  position: absolute;
  top: var(--mantine-spacing-sm);
  right: var(--mantine-spacing-sm);
  z-index: 2;
  border-radius: var(--mantine-radius-sm);
  box-shadow: var(--floating-shadow);
}

.sampleBadge {
  position: absolute;
  bottom: var(--mantine-spacing-xs);
  left: var(--mantine-spacing-xs);
  z-index: 2;
}

.attribution {
  position: absolute;
  right: 0;
  bottom: 0;
  z-index: 2;
  padding: 2px 6px;
  border-top-left-radius: var(--mantine-radius-sm);
  background: var(--mantine-color-body);
}

.marker {
  display: flex;
  filter: drop-shadow(0 0 0.5px white) drop-shadow(0 0 0.5px white)
    drop-shadow(0 2px 3px rgb(8 14 11 / 35%));
}

.raisedMarker {
  z-index: 1;
}
