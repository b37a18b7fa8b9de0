:root {
  --inset-top: env(safe-area-inset-top);
  --inset-bottom: env(safe-area-inset-bottom);
}

:root:has([data-framed='true']) {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* An iframe has no env() insets. react-native-safe-area-context measures the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

:root:has(.system-bars) * {
  scrollbar-width: none;
}

.system-bars::before,
.system-bars::after {
  content: '';
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  /* Black on a light background and white on a dark one. */
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.system-bars::before {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask:
    url('/status-clock.svg') left 10% top 60% no-repeat,
    url('/status-bar.svg') right 8% top 60% no-repeat;
}

.system-bars::after {
  inset: auto calc(50% - 67px) 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
}

.home-screen {
  position: fixed;
  inset: 0;
  z-index: 9999;
  display: grid;
  place-content: center;
  pointer-events: auto;
  background: linear-gradient(160deg, #3c4a63, #11161f);

  button {
    display: grid;
    justify-items: center;
    gap: 8px;
    border: 0;
    background: none;
    color: #fff;
    font: 13px system-ui;
    cursor: pointer;
  }
}

.camera-image {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  padding-bottom: 100px;
  background: radial-gradient(circle at 50% 44%, #4a5b66, #0a1218 65%);

  &[data-torch='true'] {
    filter: brightness(1.4);
  }

  svg {
    rotate: -3deg;
  }
}

.system-dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  width: 290px;
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 30px;
  background: #fff;
  color: CanvasText;
  font:
    15px/20px Inter_400Regular,
    system-ui;
  pointer-events: auto;

  @media (prefers-color-scheme: dark) {
    background: #2c2c2e;
  }

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  h2 {
    margin: 0 8px 6px;
    font:
      17px/22px Inter_600SemiBold,
      system-ui;
  }

  p {
    margin: 0 8px 20px;
    white-space: pre-line;
  }

  div {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }

  button {
    flex: 1 0 40%;
    height: 48px;
    padding: 0 16px;
    border: 0;
    border-radius: 24px;
    outline: 0;
    background: rgb(128 128 128 / 18%);
    color: inherit;
    font:
      16px Inter_600SemiBold,
      system-ui;
    white-space: nowrap;
    cursor: pointer;
  }

  button[data-destructive='true'] {
    background: #b72626;
    color: #fff;
  }
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
