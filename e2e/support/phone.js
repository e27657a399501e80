const APP_PATH = '/app/';
const CONTROL_NAMES = [
  'getActivity',
  'getReminders',
  'interruptRecording',
  'setDepthSensor',
  'setFontScale',
  'setForeground',
  'setOnline',
  'setPermission',
  'setRoomGeometry',
  'tapReminder',
];

/**
 * Operates the simulated phone in `page`. Besides the functions below, it has an async form of
 * each control in dev/standIns/controls.js. Controls also work while the app is closed.
 */
export function createPhone(page) {
  async function loadPage(query) {
    await page.goto(APP_PATH + query);
    await page.waitForFunction(() => window.phone);
  }

  const quitApp = () => loadPage('?closed');

  async function switchOn() {
    if (page.url() === 'about:blank') {
      await quitApp();
    }
  }

  async function callControl(name, args) {
    await switchOn();
    return page.evaluate(
      call => window.phone.controls[call.name](...call.args),
      { name, args },
    );
  }

  return {
    ...Object.fromEntries(
      CONTROL_NAMES.map(name => [name, (...args) => callControl(name, args)]),
    ),

    /** Launches the app from a cold start; signed in as `account`, if one is given. */
    async launchApp(account) {
      if (account) {
        await switchOn();
        await page.evaluate(
          token => window.phone.device.keychain.setToken(token),
          account.token,
        );
      }
      await loadPage('');
    },

    quitApp,
    restartApp: () => loadPage(''),

    /** Runs `openPicker`, then picks `count` photos, or the given Playwright `files`. */
    async pickPhotos(openPicker, { count = 1, files } = {}) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        openPicker(),
      ]);
      await chooser.setFiles(files ?? (await drawPhotos(page, count)));
    },
  };
}

/** Returns `count` JPEG photos in the form that Playwright uploads. */
export async function drawPhotos(page, count) {
  const files = [];
  for (let index = 0; index < count; index++) {
    const dataUri = await page.evaluate(async () => {
      const { files: deviceFiles, imagePicker } = window.phone.device;
      return deviceFiles.readDataUri(await imagePicker.takePhoto());
    });
    const buffer = Buffer.from(dataUri.split(',')[1], 'base64');
    files.push({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer });
  }
  return files;
}
