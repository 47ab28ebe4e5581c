@import './fonts.css';
@import './systemUi/systemUi.css';

html,
body {
  height: 100%;
  margin: 0;
  overflow: clip;
  font-family: Roboto, sans-serif;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* react-native-web's class for `overflow: hidden`. A browser scrolls such a view on focus. */
#app .r-overflow-1udh08x {
  overflow: clip;
}

#splash {
  background: light-dark(#ffffff, #101214) url('../../mobile/src/assets/mark.svg') center / 96px
    no-repeat;
}

.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.cover {
  object-fit: cover;
}

.contain {
  object-fit: contain;
}

.date-picker {
  align-self: center;
  margin: 24px;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#eceff1, #2b3137);
  font: 22px Roboto;
}

.map {
  isolation: isolate;
}

.map-canvas {
  height: 100%;
}

.map-attribution {
  position: absolute;
  left: 0;
  display: flex;
  gap: 8px;
  margin: 6px;
  padding: 2px 6px;
  border-radius: 10px;
  background: light-dark(#fff, #101214);
  color: light-dark(#5b636e, #a9b2bc);
  font: 700 12px/16px Roboto;
  pointer-events: none;
}

.map-attribution-icon {
  width: 16px;
  border-radius: 50%;
  box-shadow: inset 0 0 0 1.5px;
  text-align: center;
}

/* react-native-web draws a switch as a track and a thumb. These rules give it a phone's shape. */
#app div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;

  & > div:first-child {
    height: 100%;
    border-radius: 15px !important;
  }

  & > div:nth-child(2) {
    width: 26px !important;
    height: 26px !important;
    margin: 2px !important;
    left: 0;
    background: #ffffff !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    left: 20px;
  }
}

/* A covered screen keeps its layout, as on a phone. At size 0 its sheet and map would move. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
