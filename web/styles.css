@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../src/assets/fonts/PlusJakartaSans-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../src/assets/fonts/PlusJakartaSans-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../src/assets/fonts/PlusJakartaSans-Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #fff;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #141a27;
  }
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #f3691d;
  outline-offset: -2px;
}

/* A sheet's backdrop and a dialog's text take the first focus, without a frame. */
[aria-modal] :is(button:empty, [tabindex='-1']):focus-visible {
  outline: none;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: no-preference) {
  [aria-modal] {
    animation: fade-in 150ms ease-out;
  }
}

/* Fields draw their own focus border. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* A one-line text area grows with its content, as it does on a phone. */
textarea[rows='1'] {
  field-sizing: content;
}

.web-page {
  flex: 1;
  border: 0;
}

.date-time-picker {
  position: relative;
  border-radius: 12px;
}

.date-time-picker:focus-within {
  outline: 2px solid #f3691d;
}

.date-time-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
