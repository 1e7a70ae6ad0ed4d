import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CameraFacing } from './domain';

/** Shows the camera, idle or recording. Mounting and unmounting never end a recording. */
export interface CameraPreviewProps {
  camera: CameraFacing;
  /** False while the Record tab is not in front, which releases an idle camera. */
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface VideoPlayerHandle {
  seekTo(positionMs: number): void;
}

/** Plays one file without controls. A change of `uri` loads that file at `startPositionMs`. */
export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  startPositionMs: number;
  isPlaying: boolean;
  playbackRate: number;
  /** Called about 10 times a second during playback. */
  onPositionChange(positionMs: number): void;
  onEnd(): void;
  onError(message: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface RouteLine {
  coordinates: Coordinate[];
  isDashed: boolean;
}

export interface RouteMapProps {
  lines: RouteLine[];
  impacts: Coordinate[];
  marker: Coordinate | null;
  colorScheme: 'dark' | 'light';
  colors: { route: string; impact: string; markerOutline: string };
  /** `toleranceM` is the distance that a fingertip covers at the current zoom. */
  onPressCoordinate(coordinate: Coordinate, toleranceM: number): void;
  style?: StyleProp<ViewStyle>;
}

/** The views that need native code, handed to `<App>` by an entry point. */
export interface DeviceViews {
  CameraPreview: ComponentType<CameraPreviewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Null without a Mapbox token; Playback then draws the route itself. */
  RouteMap: ComponentType<RouteMapProps> | null;
}
