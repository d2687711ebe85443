html,
body,
main {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

main {
  display: flex;
  font-family: SchibstedGrotesk-Regular, sans-serif;
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
  user-select: none;
}

main:empty::after {
  content: 'Starting…';
  margin: auto;
  color: gray;
}

* {
  scrollbar-width: none;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: -2px;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 1;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 0 8%;
  time {
    flex: 1;
    font:
      15px SchibstedGrotesk-SemiBold,
      sans-serif;
  }
}

.home-bar {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

.picker {
  position: relative;
  border-radius: 14px;
  &:has(:focus-visible) {
    outline: 2px solid var(--focus);
  }
  input {
    position: absolute;
    inset: 0;
    box-sizing: border-box;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}
