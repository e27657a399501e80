import { createControls } from '../../standIns/controls';
import { createStandIns } from '../../standIns/createStandIns';
import { createRecorder } from '../../standIns/recorder';
import { createSimulator } from '../../standIns/simulator';
import { createPlayer, startAudioCapture } from './audio';
import { createCameraView } from './CameraView';
import { DatePicker } from './DatePicker';
import { createImagePicker, createImages } from './images';
import { drawDocumentPage, drawRoomPhoto } from './pictures';
import { createBrowserSqlite, loadFileSystem } from './storage';
import { transport } from './transport';
import { WebView } from './WebView';

async function renderPdf({ html, fileName }) {
  const response = await fetch('pdf', {
    method: 'POST',
    body: html,
  });
  if (!response.ok) {
    throw new Error(`PDF renderer answered with status ${response.status}`);
  }
  return new File([await response.blob()], `${fileName}.pdf`, {
    type: 'application/pdf',
  });
}

function downloadFile(uri, fileName) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();
}

/** Builds the `device` object from browser parts, with the controls that operate it. */
export async function createBrowserDevice() {
  const simulator = createSimulator(localStorage);
  const fileSystem = await loadFileSystem();
  const { readBlob, writeTemporaryFile } = fileSystem;
  const standIns = createStandIns({
    simulator,
    textStorage: localStorage,
    fileSystem,
    transport,
  });
  const takePhoto = async () => writeTemporaryFile(await drawRoomPhoto());

  const device = {
    ...standIns,
    sqlite: createBrowserSqlite(),
    images: createImages(fileSystem),
    imagePicker: createImagePicker(fileSystem, takePhoto),
    documentScanner: {
      scanPages: async () => [writeTemporaryFile(await drawDocumentPage())],
    },
    recorder: createRecorder(simulator, () =>
      startAudioCapture(fileSystem, simulator.getState().usesMicrophone),
    ),
    player: createPlayer(),
    pdf: {
      render: async options => writeTemporaryFile(await renderPdf(options)),
    },
    share: {
      ...standIns.share,
      async shareFile(file) {
        await standIns.share.shareFile(file);
        downloadFile(file.uri, readBlob(file.uri).name);
      },
    },
    clipboard: {
      async copyText(text) {
        await standIns.clipboard.copyText(text);
        await navigator.clipboard.writeText(text);
      },
    },
    links: {
      ...standIns.links,
      async openBrowser(url) {
        await standIns.links.openBrowser(url);
        window.open(url, '_blank', 'noopener');
      },
    },
    CameraView: createCameraView(fileSystem),
    WebView,
    DatePicker,
  };

  document.addEventListener('visibilitychange', () =>
    simulator.updateState({ isForeground: !document.hidden }),
  );
  return { device, controls: createControls(simulator) };
}
