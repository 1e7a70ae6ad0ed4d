import { useEffect, useRef, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '../../src/types/deviceViews';
import type { CameraFacing } from '../../src/types/domain';
import type { Hardware } from '../phone/hardware';
import { getContext } from './canvas';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface Props extends CameraPreviewProps {
  hardware: Hardware;
}

export function CameraPreview({ hardware, camera, isVisible, style }: Props) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { status } = hardware;
  const { videoFileName, appState } = useSyncExternalStore(status.subscribe, status.getState);

  useEffect(() => {
    if (!canvasRef.current || !isVisible || appState === 'background') return;
    const controller = new AbortController();
    drawFrames(hardware, camera, canvasRef.current, controller.signal).catch(reportError);
    return () => controller.abort();
  }, [hardware, camera, isVisible, appState, videoFileName]);

  return (
    <View style={style}>
      <canvas ref={canvasRef} aria-hidden style={CANVAS_STYLE} />
    </View>
  );
}

async function drawFrames(
  hardware: Hardware,
  camera: CameraFacing,
  canvas: HTMLCanvasElement,
  signal: AbortSignal,
): Promise<void> {
  const context = getContext(canvas);
  const source = hardware.camera.openSource(camera);
  let drawnKey = '';
  let nextFrameMs = 0;
  while (!signal.aborted) {
    const { isCameraTaken, frameRate, timeOfDay, clockSpeed } = hardware.controls.getState();
    const width = Math.round(canvas.clientWidth * devicePixelRatio);
    const height = Math.round(canvas.clientHeight * devicePixelRatio);
    const key = [width, height, isCameraTaken, timeOfDay, clockSpeed].join();
    if (width > 0 && height > 1 && (key !== drawnKey || performance.now() >= nextFrameMs)) {
      // Setting the size also clears the canvas.
      if (key !== drawnKey) Object.assign(canvas, { width, height });
      drawnKey = key;
      nextFrameMs = performance.now() + 900 / frameRate;
      if (!isCameraTaken) await source.drawFrame(context);
    }
    await new Promise(requestAnimationFrame);
  }
  await source.dispose();
}
