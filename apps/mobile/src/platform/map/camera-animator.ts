import type { MapCamera } from './map-component';

function interpolateCamera(start: MapCamera, end: MapCamera, progress: number): MapCamera {
  const interpolateValue = (from: number, to: number) => from + (to - from) * progress;
  const startHeadingDegrees = start.headingDegrees ?? 0;
  const turnDegrees = (((end.headingDegrees ?? 0) - startHeadingDegrees + 540) % 360) - 180;
  return {
    center: {
      lat: interpolateValue(start.center.lat, end.center.lat),
      lon: interpolateValue(start.center.lon, end.center.lon),
    },
    zoom: interpolateValue(start.zoom, end.zoom),
    headingDegrees: (startHeadingDegrees + turnDegrees * progress + 360) % 360,
  };
}

/**
 * Moves a camera linearly, frame by frame. On Apple Maps, react-native-maps ignores an animation's
 * duration, so a map that follows the car would jump and rest once a second.
 */
export function createCameraAnimator() {
  let shownCamera: MapCamera | null = null;
  let frameId: number | null = null;

  function stopAnimation(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
  }

  /** Starts from wherever the previous animation has got to. */
  function animateCamera(
    endCamera: MapCamera,
    durationMs: number,
    showCamera: (camera: MapCamera) => void,
  ): void {
    const startCamera = durationMs > 0 ? shownCamera : null;
    const startTimeMs = performance.now();
    function showFrame(): void {
      const progress = startCamera
        ? Math.min(1, (performance.now() - startTimeMs) / durationMs)
        : 1;
      shownCamera = interpolateCamera(startCamera ?? endCamera, endCamera, progress);
      showCamera(shownCamera);
      frameId = progress < 1 ? requestAnimationFrame(showFrame) : null;
    }
    stopAnimation();
    showFrame();
  }

  return { animateCamera, stopAnimation };
}
