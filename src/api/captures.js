import { TIMEOUTS_MS } from './HttpClient';

/** @param {import('./HttpClient').HttpClient} http */
export const createCapturesApi = http => ({
  getMedia: (captureId, destinationPath) =>
    http.download(`/media/${captureId}`, destinationPath),
  uploadMedia: async (captureId, file) =>
    http.request('PUT', '/media/{captureId}', {
      path: { captureId },
      body: await http.createFormData('file', file, captureId),
      timeoutMs: TIMEOUTS_MS.upload,
    }),
  retryTranscription: id =>
    http.request('POST', '/captures/{id}/transcribe', { path: { id } }),
});
