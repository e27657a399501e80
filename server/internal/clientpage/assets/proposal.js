// Enhances the proposal page, which also works without this script.

/** Reports the view once the page is on screen, which a link preview never is. */
function reportView(viewUrl) {
  if (document.visibilityState === 'visible') {
    navigator.sendBeacon(viewUrl);
  } else {
    document.addEventListener('visibilitychange', () => reportView(viewUrl), {
      once: true,
    });
  }
}

/** Opens a sheet in place, where its link would reload the page with it open. */
function enhanceSheet(link) {
  const dialog = document.getElementById(link.dataset.sheet);
  link.addEventListener('click', event => {
    event.preventDefault();
    dialog.showModal();
  });
  dialog.addEventListener('click', event => {
    const isCloseTarget =
      event.target === dialog || event.target.closest('.close');
    if (isCloseTarget && dialog.matches(':modal')) {
      event.preventDefault();
      dialog.close();
    }
  });
}

const { viewUrl: pageViewUrl } = document.querySelector('main').dataset;
if (pageViewUrl) {
  reportView(pageViewUrl);
}
document.querySelectorAll('[data-sheet]').forEach(enhanceSheet);
