import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { resumeGenerations } from '../../store/generationRequests';
import { selectIsForeground, selectIsOnline } from '../../store/syncStatus';

/** Resumes generations at launch, and when the connection or the app comes back. Call it once, while signed in. */
export function useResumeGenerations() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);
  useEffect(() => {
    if (isForeground) {
      dispatch(resumeGenerations());
    }
  }, [dispatch, isOnline, isForeground]);
}
