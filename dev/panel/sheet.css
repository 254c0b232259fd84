.rig-sheet[open] {
  display: flex;
  flex-direction: column;
  width: 860px;
  max-width: calc(100vw - 24px);
  max-height: calc(100vh - 24px);
  border: 1px solid var(--rig-rule);
  border-radius: 14px;
  background: var(--rig-panel);
  overflow-wrap: anywhere;
}
.rig-sheet::backdrop {
  background: rgb(0 0 0 / 55%);
}
.rig-sheet form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 16px;
}
.rig-sheet form div {
  display: grid;
  flex: 1 1 300px;
  gap: 4px;
  justify-items: start;
}
.rig-sheet form :is(button, a) {
  min-height: 44px;
  padding: 0 20px;
  font-size: 15px;
}
.rig-sheet dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 16px;
  padding: 16px;
  border-top: 1px solid var(--rig-rule);
  white-space: pre-wrap;
}
.rig-sheet dt {
  color: var(--rig-inkSoft);
}
.rig-sheet iframe {
  height: 100vh;
  min-height: 240px;
}

.rig-table {
  min-height: 80px;
  overflow: auto;
  font: 12px/18px var(--rig-digits);
  white-space: nowrap;
}
.rig-table table {
  min-width: 100%;
  caption-side: bottom;
}
.rig-table :is(th, td, caption) {
  padding: 5px 16px;
  border-top: 1px solid var(--rig-rule);
  text-align: left;
}
.rig-table th {
  position: sticky;
  top: 0;
  background: var(--rig-well);
  font: 13px/20px var(--rig-strong);
}
