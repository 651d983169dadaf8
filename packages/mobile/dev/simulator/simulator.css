/* The simulator panel. */
.simulator {
  display: grid;
  flex: 1 1 420px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 12px;
  max-width: 860px;
  font-size: 14px;
}
.simulator header,
.simulator .logs {
  grid-column: 1 / -1;
}
.simulator h2,
.simulator h3,
.simulator p {
  margin: 0;
}
.simulator p {
  color: var(--second-text);
}
.simulator h3,
.simulator legend {
  font-size: 15px;
  font-weight: 700;
}
.simulator .column {
  display: grid;
  gap: 12px;
}
.simulator fieldset,
.simulator .log {
  min-width: 0;
  margin: 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--card);
}
.simulator fieldset {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 8px 12px;
}
.simulator legend {
  float: left;
  width: 100%;
  padding: 0;
}
.simulator fieldset p {
  width: 100%;
}
.simulator label,
.simulator .field {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 28px;
}
.simulator button,
.simulator select,
.simulator input:not([type='checkbox']) {
  box-sizing: border-box;
  height: 32px;
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.simulator input {
  accent-color: var(--action);
}
.simulator input[type='number'] {
  field-sizing: content;
}
.simulator button {
  border-color: currentcolor;
  color: var(--action);
  font-weight: 600;
  cursor: pointer;
}
.simulator button:active,
.simulator button[data-current='true'] {
  background: var(--action);
  color: var(--on-action);
}
.simulator .logs {
  display: grid;
  grid-template-columns: 2fr 1fr;
  gap: 12px;
}
.simulator [role='log'] {
  height: 190px;
  margin-top: 8px;
  overflow-y: auto;
}
.simulator ol {
  margin: 0;
  padding: 0;
  list-style: none;
}
.simulator li {
  display: flex;
  gap: 10px;
  padding: 3px 0;
}
.simulator li::before,
.simulator li::after {
  flex: none;
  color: var(--second-text);
  font-variant-numeric: tabular-nums;
}
.simulator li::before {
  content: attr(data-time);
}
.simulator li::after {
  content: attr(data-note);
  font-style: italic;
}
