.workbench {
  display: flex;
  flex: 1;
  min-width: 0;

  .stage {
    display: grid;
    flex: 1 0 auto;
    place-items: center;
    padding: 0 24px;
    background: var(--surface);
  }
  .phone {
    position: relative;
    width: 390px;
    height: min(844px, 100vh - 60px);
    padding: 32px 10px 12px;
    border-radius: 30px;
    outline: 1px solid var(--border);
    background: #05100a;
  }
  .landscape {
    width: 844px;
    height: 390px;
  }
  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: none;
    border-radius: 8px 8px 20px 20px;
    background: var(--background);
  }
  .status-bar {
    position: absolute;
    inset: 7px 28px auto;
    display: flex;
    justify-content: space-between;
    color: #eaf1ec;
    font-size: 13px;

    &[data-background='true'] + iframe {
      opacity: 0.3;
      pointer-events: none;
    }
  }

  .panel {
    display: grid;
    flex: 0 1 720px;
    grid-template-columns: repeat(auto-fit, minmax(330px, 1fr));
    align-content: start;
    gap: 16px 32px;
    padding: 20px 24px;
    overflow-y: auto;
    border-left: 1px solid var(--border);
  }
  header {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    align-items: center;
    gap: 8px 12px;
    padding-bottom: 12px;
    border-bottom: 1px solid var(--border);

    img {
      width: 44px;
      height: 44px;
      border-radius: 10px;
    }
    > div {
      flex: auto;
    }
    > p {
      width: 100%;
    }
  }

  @media (max-width: 800px) {
    .stage,
    .phone,
    iframe {
      padding: 0;
      border-radius: 0;
    }
    .phone {
      width: 100vw;
      height: 100vh;
    }
    .status-bar,
    .panel {
      display: none;
    }
  }
}
