const PROGRESS_INTERVAL_MS = 100;
const MIME_TYPE = 'audio/mp4';

// A quiet hum whose volume rises and falls as speech does.
function createToneSource(context) {
  const output = context.createGain();
  output.gain.value = 0.12;
  const tone = context.createOscillator();
  tone.frequency.value = 180;
  tone.connect(output);
  tone.start();
  for (const frequency of [0.7, 2.3]) {
    const modulator = context.createOscillator();
    const depth = context.createGain();
    modulator.frequency.value = frequency;
    depth.gain.value = 0.06;
    modulator.connect(depth).connect(output.gain);
    modulator.start();
  }
  return output;
}

/** Records the computer's microphone, or a generated tone, to an MP4 file. */
export async function startAudioCapture(
  { writeTemporaryFile },
  usesMicrophone,
) {
  const microphone = usesMicrophone
    ? await navigator.mediaDevices.getUserMedia({ audio: true })
    : null;
  const context = new AudioContext();
  const source = microphone
    ? context.createMediaStreamSource(microphone)
    : createToneSource(context);
  const analyser = context.createAnalyser();
  const destination = context.createMediaStreamDestination();
  source.connect(analyser).connect(destination);
  const recorder = new MediaRecorder(destination.stream, {
    mimeType: MIME_TYPE,
  });
  const recordedData = new Promise(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  const firstSamples = new Promise(resolve => {
    recorder.onstart = resolve;
  });
  recorder.start();

  return {
    getLevel() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, 4 * Math.max(...samples));
    },
    async finish() {
      await firstSamples;
      recorder.stop();
      const blob = new Blob([await recordedData], { type: MIME_TYPE });
      microphone?.getTracks().forEach(track => track.stop());
      await context.close();
      return writeTemporaryFile(blob);
    },
  };
}

/** @returns {import('../../../src/device/types').Player} */
export function createPlayer() {
  let playback = null;

  async function stop() {
    if (playback) {
      const { audio, timer, onEnd } = playback;
      playback = null;
      clearInterval(timer);
      audio.pause();
      onEnd();
    }
  }

  async function play(uri, { onProgress, onEnd }) {
    await stop();
    const audio = new Audio(uri);
    audio.onended = stop;
    const timer = setInterval(
      () => onProgress(audio.currentTime),
      PROGRESS_INTERVAL_MS,
    );
    playback = { audio, timer, onEnd };
    await audio.play();
  }

  return {
    play,
    pause: async () => playback?.audio.pause(),
    resume: async () => playback?.audio.play(),
    stop,
  };
}
