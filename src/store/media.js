import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isUpload } from '../sync/changes';
import { selectBusiness } from './business';
import { selectIsOnline } from './syncStatus';
import { runInWorkspace } from './thunkHelpers';

/** Resolves the capture's local URI, downloading it if needed; null while no file is available. */
export const getCaptureUri = captureId =>
  runInWorkspace(({ replica: { view }, mediaFiles }) => {
    const capture = view.getLocalVersion('capture', captureId);
    const upload = view.getChanges(captureId).find(isUpload);
    return capture ? mediaFiles.getCaptureUri(capture, upload) : null;
  });

/** Resolves the logo's local URI, downloading it if needed; null without a logo. */
export const getLogoUri = () => (dispatch, getState) => {
  const logoPath = selectBusiness(getState())?.logoPath;
  return dispatch(
    runInWorkspace(({ mediaFiles }) =>
      logoPath ? mediaFiles.getLogoUri(logoPath) : null,
    ),
  );
};

/** Looks the file up again when `serverPath` changes or the connection returns. */
function useFileUri(createThunk, fileKey, serverPath) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({ fileKey: null });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const saveResult = fields => isCurrent && setResult({ fileKey, ...fields });
    if (fileKey) {
      dispatch(createThunk(fileKey)).then(
        uri => saveResult({ uri }),
        error => saveResult({ error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createThunk, fileKey, serverPath, isOnline, attemptCount]);

  const reload = useCallback(() => setAttemptCount(count => count + 1), []);
  const { uri = null, error = null } = result.fileKey === fileKey ? result : {};
  return { uri, error, reload };
}

/** @returns {{uri: string | null, error: Error | null, reload: () => void}} */
export function useCaptureUri(capture) {
  return useFileUri(getCaptureUri, capture?.id, capture?.mediaPath);
}

/** @returns {{uri: string | null, error: Error | null, reload: () => void}} */
export function useLogoUri() {
  const logoPath = useSelector(state => selectBusiness(state)?.logoPath);
  return useFileUri(getLogoUri, logoPath, logoPath);
}
