@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* A phone draws neither scroll bars nor an outline around the focused field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

.activity-notice {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  padding: 10px 14px;
  border-radius: 12px;
  background: #111827;
  color: #ffffff;
  font: 13px/18px Inter-Regular;
  overflow-wrap: anywhere;
  pointer-events: none;
}

.activity-notice::after {
  content: attr(data-text);
}

/*
 * On a phone a covered screen keeps its layout. The browser build of react-native-screens sets
 * `display: none`, under which a virtualized list measures rows of no height and mounts them all.
 */
[style='display: none;']:has(> [style*='visibility']) {
  display: flex !important;
  content-visibility: hidden;
}

/* The browser build of react-native-sortables filters every row through a transparent shadow. */
[style*='drop-shadow(rgba(0, 0, 0, 0)'] {
  filter: none !important;
}
