import { useEffect, useRef, useState } from 'react';

import { SECOND_MS } from '../../constants/time';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAdapters } from '../../hooks/use-runtime';
import { MAX_VIDEO_SECONDS } from '../../media/constants';

/** Takes a photo or records a video with the CameraView in `cameraRef`, and calls `onCapture`. */
export function useCapture(cameraRef, mode, onCapture) {
  const { mediaCodec, temporaryFiles } = useAdapters();
  const [recordingController, setRecordingController] = useState(null);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (!recordingController) return undefined;
    const timer = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), SECOND_MS);
    return () => clearInterval(timer);
  }, [recordingController]);

  async function recordVideo() {
    const controller = new AbortController();
    setElapsedSeconds(0);
    setRecordingController(controller);
    try {
      const options = { maxSeconds: MAX_VIDEO_SECONDS, signal: controller.signal };
      return { type: 'video', uri: await mediaCodec.recordVideo(cameraRef.current, options) };
    } finally {
      setRecordingController(null);
    }
  }

  async function takePhoto() {
    return { type: 'image', uri: (await cameraRef.current.takePictureAsync()).uri };
  }

  const capture = useAsyncAction(async () => {
    const source = await (mode === 'video' ? recordVideo() : takePhoto());
    // Unmounting the camera ends a recording, which still resolves to its file.
    if (isMounted.current) onCapture([source]);
    else await temporaryFiles.deleteFile(source.uri);
  });

  return {
    elapsedSeconds,
    error: capture.error,
    isRecording: recordingController !== null,
    pressShutter: () => (recordingController ? recordingController.abort() : capture.run()),
  };
}
