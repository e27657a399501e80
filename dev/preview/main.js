const MIN_PANEL_WIDTH = 760;

const isTopLevel = window.parent === window;

if (isTopLevel && window.innerWidth >= MIN_PANEL_WIDTH) {
  import('./panel/mountPanel').then(({ mountPanel }) => mountPanel());
} else {
  import('./startPhone').then(({ startPhone }) => startPhone());
}
