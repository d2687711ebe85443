:root {
  color-scheme: light dark;
  --ground: light-dark(#efebe4, #0f1213);
  --card: light-dark(#fbf9f6, #1b2022);
  --soft: light-dark(#f0ebe4, #2b3235);
  --hairline: light-dark(#e0d9d0, #343c40);
  --ink: light-dark(#27292b, #f2f0ec);
  --muted: light-dark(#66625d, #a7a6a1);
  --primary: light-dark(#12706f, #6fd0c8);
  --on-primary: light-dark(#fff, #15191b);
  --tint: light-dark(#e4f2f0, #1d3737);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
  color: var(--ink);
  font:
    14px/1.45 SchibstedGrotesk-Regular,
    sans-serif;
  text-rendering: geometricPrecision;
}

main {
  display: grid;
  grid-template-columns: minmax(270px, 350px) auto minmax(270px, 350px);
  justify-content: center;
  gap: 32px;
  height: 100vh;
  padding: 0 24px;
}

main > p {
  grid-column: 1 / -1;
  place-self: center;
}

aside {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 24px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

header {
  display: grid;
  grid-template-columns: 48px 1fr;
  align-items: center;
  gap: 8px 12px;
  margin-bottom: 4px;
  p {
    grid-column: span 2;
    color: var(--muted);
  }
}

h1 {
  font:
    30px/1.1 BricolageGrotesque-Bold,
    sans-serif;
}
h2,
strong {
  font:
    1em/1.45 SchibstedGrotesk-SemiBold,
    sans-serif;
}
small {
  color: var(--muted);
  font-size: 12.5px;
}
a {
  color: var(--primary);
}
code {
  color: var(--primary);
  font:
    20px BricolageGrotesque-Bold,
    sans-serif;
  letter-spacing: 0.06em;
  user-select: all;
}

section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px 16px;
  border: 1px solid var(--hairline);
  border-radius: 18px;
  background: var(--card);
}

button,
select,
input {
  color: inherit;
  font: inherit;
  accent-color: var(--primary);
}

button,
select,
input:not([type='checkbox']) {
  min-height: 32px;
  padding: 5px 11px;
  border: 0;
  border-radius: 10px;
  background: var(--soft);
}

button {
  font-family: SchibstedGrotesk-Medium, sans-serif;
  font-size: 13px;
  cursor: pointer;
  &:hover {
    background: var(--tint);
  }
  &[aria-pressed='true'] {
    background: var(--primary);
    color: var(--on-primary);
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 12px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.lines {
  display: grid;
  flex: 1;
  min-width: 0;
  text-align: left;
  overflow-wrap: anywhere;
}
button.lines {
  padding: 8px 12px;
  font-size: 14px;
}

.frame {
  align-self: center;
  justify-self: center;
  padding: 10px;
  border-radius: 56px;
  background: #17191b;
  box-shadow:
    0 0 0 1.5px #55595c,
    0 30px 70px #0003;
  iframe {
    display: block;
    border: 0;
    border-radius: 46px;
    background: var(--card);
  }
  &.small {
    border-radius: 22px;
    iframe {
      border-radius: 12px;
    }
  }
}

@media (width < 1040px) {
  main {
    grid-template-columns: minmax(0, 460px);
    gap: 0;
    height: auto;
    padding-top: 20px;
  }

  .frame {
    order: -1;
  }
}
