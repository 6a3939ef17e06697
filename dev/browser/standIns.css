/* The stand-ins use a dark theme, to distinguish them from the app's own controls. */
.stand-in-viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.stand-in-tab {
  position: fixed;
  top: 42%;
  right: 0;
  z-index: 10000;
  width: 15px;
  padding: 12px 0;
  border: 0;
  border-radius: 7px 0 0 7px;
  background: #334155;
  color: #fff;
  font:
    600 10px/15px system-ui,
    sans-serif;
  letter-spacing: 0.5px;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.stand-in-panel:popover-open {
  display: flex;
  flex-direction: column;
  gap: 10px;
  box-sizing: border-box;
  width: min(340px, 100vw - 36px);
  height: min(620px, 100dvh - 36px);
  margin: auto 18px auto auto;
  padding: 14px;
  border: 0;
  border-radius: 14px;
  background: #1e293b;
  color: #f8fafc;
  color-scheme: dark;
  font:
    14px/1.35 system-ui,
    sans-serif;
  box-shadow: 0 10px 40px #0006;
}

.stand-in-panel header {
  display: flex;
  justify-content: space-between;
  align-items: start;
  gap: 10px;
}

.stand-in-panel h2 {
  margin: 0;
  font-size: 16px;
}

.stand-in-panel small {
  display: block;
  font-size: 12px;
  opacity: 0.8;
}

.stand-in-panel :is(button, input) {
  min-height: 44px;
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: #334155;
  color: inherit;
  font: inherit;
}

.stand-in-panel input {
  background: #0f172a;
}

.stand-in-panel input::placeholder {
  color: #94a3b8;
}

.stand-in-panel button:hover {
  background: #475569;
  cursor: pointer;
}

.stand-in-panel button[aria-pressed='true'] {
  background: #bae6fd;
  color: #0f172a;
}

.stand-in-panel [role='group'] {
  display: flex;
  gap: 4px;
}

.stand-in-panel [role='group'] button {
  flex: auto;
}

.stand-in-panel ul {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-y: auto;
}

.stand-in-panel li button {
  width: 100%;
  text-align: left;
  overflow-wrap: anywhere;
}
