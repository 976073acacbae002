@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  background: #020617;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
#root {
  display: flex;
  overflow: hidden;
}
body {
  --android-fonts:
    Roboto, Arial, 'Noto Sans Devanagari', 'Noto Sans Tamil', sans-serif;
}
body [class]:not([style*='Ionicons']) {
  font-family: var(--android-fonts) !important;
}
/* On a phone, text can shrink below its longest word. */
:where([dir='auto']) {
  min-width: 0;
}
/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background: white !important;
}
/* The picker's text is transparent, which a browser also applies to its open list. */
option {
  color: CanvasText;
  background: Canvas;
}
/* A phone draws neither focus rings around inputs nor permanent scroll bars. */
* {
  scrollbar-width: none;
}
input:not([type='checkbox']),
textarea {
  outline: none;
}
aside {
  display: none;
}

dialog {
  box-sizing: border-box;
  width: min(92vw, 420px);
  border: 0;
  border-radius: 12px;
}
dialog::backdrop {
  background: rgb(2 6 23 / 70%);
}
dialog h2 {
  margin: 0 0 12px;
  font-size: 16px;
}
dialog pre {
  white-space: pre-wrap;
}
dialog button,
dialog input {
  box-sizing: border-box;
  width: 100%;
  height: 48px;
  margin-top: 12px;
  font: inherit;
}
dialog canvas {
  width: 100%;
}

@media (min-width: 700px) {
  html {
    display: grid;
    padding-right: 236px;
    place-items: center;
  }
  /* The transform confines the app's fixed-position modals to the phone's frame. */
  body {
    width: 390px;
    height: min(800px, 100vh - 40px);
    border-radius: 4px;
    box-shadow: 0 0 0 10px #334155;
    transform: translateZ(0);
  }
  aside {
    position: absolute;
    top: 0;
    left: calc(100% + 36px);
    display: block;
    width: 200px;
    color: #94a3b8;
  }
  aside h1,
  aside label {
    color: #f1f5f9;
    font-size: 17px;
  }
}
