.rig-bench {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: var(--rig-well);
  color-scheme: light dark;
}
.rig-stage {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.rig-frame {
  display: flex;
  flex-direction: column;
  width: 100%;
  color-scheme: normal;
  /* Keeps the app's fixed-position dialogs and toasts inside the frame. */
  contain: strict;
}
.rig-side {
  display: flex;
  flex-direction: column;
  background: var(--rig-panel);
}
.rig-panel {
  overflow-y: auto;
}
.rig-panel section {
  display: grid;
  gap: 8px;
  padding: 13px 16px;
}
.rig-panel section + section {
  border-top: 1px solid var(--rig-rule);
}
.rig-loading {
  display: grid;
  flex: 1;
  gap: 12px;
  place-content: center;
  text-align: center;
  background: var(--rig-page);
}

.rig-side button.rig-handle {
  display: flex;
  gap: 10px;
  min-height: 28px;
  padding: 0 16px;
  border: 0;
  border-radius: 0;
  background: var(--rig-ink);
  color: var(--rig-page);
  font-family: inherit;
}
.rig-handle span {
  flex: 1;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
}
.rig-handle::after {
  content: "";
  width: 10px;
  height: 6px;
  background: currentColor;
  clip-path: polygon(50% 0, 100% 100%, 0 100%);
}
.rig-handle[aria-expanded="true"]::after {
  transform: rotate(180deg);
}

@media (width < 900px) {
  .rig-panel {
    max-height: 45vh;
  }
  .rig-handle[aria-expanded="false"] + .rig-panel {
    display: none;
  }
}

@media (width >= 900px) {
  .rig-bench {
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 24px;
    padding: 12px 16px;
  }
  .rig-stage {
    flex: 0 1 auto;
    align-items: center;
    height: 100%;
  }
  .rig-frame {
    box-sizing: content-box;
    width: 390px;
    height: 844px;
    max-height: calc(100% - 16px);
    border: 8px solid var(--rig-onHiVis);
    border-radius: 26px;
    box-shadow:
      0 0 0 1px var(--rig-edge),
      0 12px 32px rgb(0 0 0 / 20%);
  }
  .rig-frame[data-frame="tablet"] {
    width: 1180px;
    height: 820px;
  }
  .rig-side {
    flex: none;
    width: 364px;
    max-height: 100%;
    overflow: hidden;
    border: 1px solid var(--rig-rule);
    border-radius: 14px;
  }
  .rig-side button.rig-handle {
    display: none;
  }
}
