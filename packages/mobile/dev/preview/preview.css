/* The page around the app: its layout, the phone's frame and the system alert. */
:root {
  color-scheme: light dark;
  --page: light-dark(#e4e6eb, #0e0e10);
  --card: light-dark(#ffffff, #232326);
  --text: light-dark(#000000, #ffffff);
  --second-text: light-dark(#3f3f43, #d1d1d6);
  --outline: light-dark(#76767b, #98989d);
  --action: light-dark(#0047b3, #8cc2ff);
  --on-action: light-dark(#ffffff, #000000);
  --danger: light-dark(#9e1710, #ffa8a1);
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font-family:
    -apple-system, Inter, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}
.waiting {
  margin-top: 30vh;
  font-size: 20px;
}
.phone {
  anchor-name: --phone;
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border-radius: 22px;
  box-shadow: 0 0 0 8px light-dark(#111111, #48484c);
}
/* The nearest match to a phone's system font that the computer has. */
.phone * {
  font-family: inherit !important;
}
.phone[data-small='true'] {
  width: 320px;
  height: 568px;
}
/* A phone draws no focus ring on static text, and a field draws its own. */
.phone [tabindex='-1']:focus,
.phone input:focus {
  outline: none;
}
dialog {
  position-anchor: --phone;
  position-area: center;
  box-sizing: border-box;
  width: 288px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  overflow-wrap: anywhere;
}
dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}
dialog h2 {
  margin: 0;
  font-size: 19px;
}
dialog form {
  display: grid;
  gap: 8px;
}
dialog button {
  min-height: 48px;
  border: 2px solid;
  border-radius: 12px;
  background: none;
  color: var(--action);
  font: inherit;
  font-weight: 700;
}
dialog button[data-destructive='true'] {
  color: var(--danger);
}
