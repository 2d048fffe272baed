html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* Makes the body the containing block of fixed elements, such as modals. */
  transform: translateZ(0);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures an element that it pads with the env() insets. */
[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

@media (min-width: 501px) {
  html {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: max(24px, 50vh - 422px) auto 0;
    overflow: hidden;
    background: #cbd2df;
  }

  body {
    border-radius: 48px;
    background: #0b1120;
    box-shadow:
      0 0 0 10px #05080f,
      0 24px 64px #0f172a66;
  }
}

/* The operating system's interface: status bar, home indicator, notification banners and settings. */
[class^='system-'] {
  font-family: Inter-Regular, sans-serif;
}

.system-status-bar,
.system-home-indicator {
  position: fixed;
  pointer-events: none;
  mix-blend-mode: difference;
}

.system-status-bar {
  inset: 0 0 auto;
  height: 47px;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='52' height='12' fill='white'%3E%3Cpath d='M0 8h3v4H0zM5 5h3v7H5zM10 2h3v10h-3zM15 0h3v12h-3zM50 4h2v4h-2z'/%3E%3Crect x='26' width='23' height='12' rx='3.5'/%3E%3C/svg%3E")
    right 28px top 20px no-repeat;
}

.system-home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.system-banners {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
}

.system-banner {
  display: grid;
  gap: 2px;
  padding: 14px 18px;
  border-radius: 22px;
  background: #f8fafc;
  box-shadow: 0 8px 32px #0006;
  color: #0f172a;
  font-size: 14px;
  cursor: pointer;
}

.system-banner strong {
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}

.system-settings {
  position: fixed;
  inset: 0;
  display: grid;
  align-content: start;
  gap: 16px;
  padding: 47px 16px;
  background: #f2f2f7;
}

.system-settings :is(label, button) {
  display: flex;
  justify-content: space-between;
  padding: 16px;
  border: 0;
  border-radius: 12px;
  background: white;
  font: inherit;
}
