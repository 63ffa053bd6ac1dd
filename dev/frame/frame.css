.preview {
  --screen-height: min(844px, 100vh - 56px);
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 0 16px;
  color-scheme: light dark;
  background: light-dark(#e9eaec, #202225);
  color: light-dark(#1b1d20, #eceef0);
  font: 14px/1.4 system-ui, sans-serif;
}

.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 10px solid #0d0e10;
  border-radius: 54px;
  box-shadow: 0 0 0 1px #55595f, 0 16px 48px rgb(0 0 0 / 22%);
}

.phone iframe {
  display: block;
  width: 390px;
  height: var(--screen-height);
  border: 0;
}

/* The camera cut-out and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 110px;
  height: 30px;
  background: #0d0e10;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #85898f;
}

#panel {
  width: 380px;
  height: var(--screen-height);
  overflow-y: auto;
}

#panel :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
}

#panel h1 {
  font-size: 17px;
}

#panel h2 {
  font-size: 14px;
}

#panel :is(small, nav, a) {
  color: light-dark(#575c63, #a9aeb5);
  font-size: 12px;
}

#panel section {
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 12px;
  background: light-dark(#fff, #2c2f33);
}

#panel section > div,
#panel li {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid rgb(128 128 128 / 22%);
  list-style: none;
}

#panel .row {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

#panel progress {
  width: 100%;
  accent-color: #1f8a5b;
}

#panel button {
  display: grid;
  width: 100%;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

#panel button:hover strong {
  text-decoration: underline;
}
