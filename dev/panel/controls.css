/* The faces are those that the app loads. */
.rig-ui {
  --rig-strong: Archivo_600SemiBold, system-ui, sans-serif;
  --rig-digits: IBMPlexMono_400Regular, ui-monospace, monospace;
  color: var(--rig-ink);
  color-scheme: light dark;
  font:
    14px/20px Archivo_400Regular,
    system-ui,
    sans-serif;
}
.rig-ui b {
  font-family: var(--rig-strong);
  font-weight: normal;
}
.rig-ui h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  font:
    18px/24px Archivo_700Bold,
    system-ui,
    sans-serif;
}
.rig-ui h3,
.rig-ui small {
  color: var(--rig-inkSoft);
  font: 12px/16px var(--rig-digits);
}
.rig-ui h3 {
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.rig-ui small {
  white-space: nowrap;
}
.rig-hint {
  color: var(--rig-inkSoft);
  font-size: 13px;
}
.rig-fault {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--rig-faultTint);
  color: var(--rig-fault);
  overflow-wrap: anywhere;
}
.rig-ui :focus-visible {
  outline: 2px solid var(--rig-ink);
  outline-offset: 2px;
}

.rig-ui progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  appearance: none;
}
.rig-ui progress::-webkit-progress-bar {
  background: var(--rig-rule);
}
.rig-ui progress::-webkit-progress-value {
  background: var(--rig-hiVis);
}

.rig-truth {
  display: grid;
  gap: 6px;
  padding: 12px;
  border: 1px solid var(--rig-rule);
  border-radius: 12px;
  background: var(--rig-page);
}
.rig-truth p {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  color: var(--rig-inkSoft);
  font: 13px var(--rig-digits);
}
.rig-truth strong {
  color: var(--rig-ink);
  font:
    32px/36px Archivo_700Bold,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.rig-buttons {
  display: flex;
  gap: 6px;
}
.rig-buttons > * {
  flex: 1;
}
.rig-ui :is(button, a) {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 36px;
  padding: 0 6px;
  border: 1px solid var(--rig-edge);
  border-radius: 8px;
  background: var(--rig-panel);
  font: 13px var(--rig-strong);
  white-space: nowrap;
}
.rig-ui :is(button, a):hover {
  filter: brightness(0.95);
}
.rig-ui :is(button, a):is(:active, :disabled) {
  opacity: 0.6;
}
.rig-ui .rig-main {
  border-color: var(--rig-hiVis);
  background: var(--rig-hiVis);
  color: var(--rig-onHiVis);
}

.rig-choice {
  display: grid;
  grid-template-columns: 92px 1fr;
  align-items: center;
}
.rig-choice div {
  display: flex;
  padding: 2px;
  border-radius: 8px;
  background: var(--rig-well);
}
.rig-choice label {
  position: relative;
  flex: 1;
  border-radius: 6px;
  font: 13px/28px var(--rig-strong);
  text-align: center;
  text-transform: capitalize;
}
.rig-choice label:has(:checked) {
  background: var(--rig-ink);
  color: var(--rig-page);
}
.rig-choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.rig-toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
}
.rig-toggle input {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, var(--rig-panel) 8.5px, transparent 9.5px) 0 / 24px no-repeat
    var(--rig-edge);
  appearance: none;
  cursor: inherit;
}
.rig-toggle input:checked {
  background-color: var(--rig-fault);
  background-position: 100%;
}
