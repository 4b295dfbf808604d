.control-panel {
  display: grid;
  flex: 0 1 660px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-content: safe center;
  gap: 12px;
  padding: 24px 0;
  overflow-y: auto;
}

.control-panel :is(h1, h2, p) {
  margin: 0;
}

.control-panel header {
  grid-column: 1 / -1;
  margin-bottom: 8px;
}

.control-panel h1 {
  font-size: 26px;
  line-height: 40px;
}

.control-panel :is(p, legend, small) {
  color: var(--soft-text);
}

.control-panel b {
  color: #fff;
}

.panel-section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px 18px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: rgb(255 255 255 / 4%);
}

.panel-section h2 {
  color: #b4c5ff;
  font-size: 11px;
  letter-spacing: 2px;
  text-transform: uppercase;
}

.panel-choice,
.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel-choice legend {
  margin-bottom: 8px;
  padding: 0;
  font-size: 13px;
}

.panel-choice label,
.panel-buttons button {
  flex: auto;
}

.panel-choice label {
  position: relative;
  padding: 8px 10px;
  border-radius: 18px;
  background: rgb(255 255 255 / 8%);
  font-size: 13px;
  text-align: center;
}

.panel-choice label:has(:checked) {
  background: var(--action);
}

.control-panel input {
  margin: 0;
  appearance: none;
  cursor: pointer;
}

.panel-choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
}

.panel-switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
  cursor: pointer;
}

.panel-switch input {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 24px no-repeat #4a5064;
  transition: background 0.15s;
}

.panel-switch input:checked {
  background-color: var(--action);
  background-position: right;
}

@media (width <= 760px) {
  .control-panel {
    padding: 32px 16px;
  }
}
