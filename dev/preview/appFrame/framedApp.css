/* A phone has no permanent scroll bars, scroll anchoring, text selection by dragging or focus ring on fields. */
.framed-app,
.framed-app * {
  overflow-anchor: none;
  scrollbar-width: none;
}

.framed-app {
  user-select: none;
}

.framed-app input {
  outline: none;
}

/* Unlike CSS, Yoga lets text in a row shrink below its longest word. */
.framed-app :where([dir='auto']) {
  min-width: 0;
}

/* react-native-web draws the platform's switch in the style of Material 2. This gives it the shape of iOS's. */
.framed-app div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100% !important;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    top: 2px;
    width: 27px !important;
    height: 27px !important;
    margin-left: 2px !important;
    background: #eef1ff !important;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }
}
