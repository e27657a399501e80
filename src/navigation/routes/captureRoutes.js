import { CaptureScreen } from '../../screens/capture/CaptureScreen';
import { JobDetailsScreen } from '../../screens/capture/details/JobDetailsScreen';
import { NewEstimateScreen } from '../../screens/capture/details/NewEstimateScreen';
import { CameraScreen } from '../../screens/capture/images/CameraScreen';
import { ImageViewerScreen } from '../../screens/capture/images/ImageViewerScreen';
import { MeasureScreen } from '../../screens/capture/measure/MeasureScreen';
import { TextNoteScreen } from '../../screens/capture/TextNoteScreen';
import { VoiceNoteScreen } from '../../screens/capture/voice/VoiceNoteScreen';
import { VoiceRecorderScreen } from '../../screens/capture/voice/VoiceRecorderScreen';
import { GeneratingScreen } from '../../screens/generating/GeneratingScreen';

/** Screens by route name: new estimate, capture and generation. */
export const captureRoutes = {
  NewEstimate: NewEstimateScreen,
  JobDetails: JobDetailsScreen,
  Capture: CaptureScreen,
  TextNote: TextNoteScreen,
  VoiceRecorder: VoiceRecorderScreen,
  VoiceNote: VoiceNoteScreen,
  Camera: CameraScreen,
  ImageViewer: ImageViewerScreen,
  Measure: MeasureScreen,
  Generating: GeneratingScreen,
};
