function splitDuration(durationSec) {
  const wholeSeconds = Math.floor(durationSec);
  return { minutes: Math.floor(wholeSeconds / 60), seconds: wholeSeconds % 60 };
}

/** `84` gives `1:24`. */
export function formatTimer(durationSec) {
  const { minutes, seconds } = splitDuration(durationSec);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** `84` gives `1 min 24 sec`. */
export function formatDuration(durationSec) {
  const { minutes, seconds } = splitDuration(durationSec);
  const parts = [
    minutes > 0 && `${minutes} min`,
    seconds > 0 && `${seconds} sec`,
  ];
  return parts.filter(Boolean).join(' ') || '0 sec';
}
