import type { ComponentType } from 'react';

import type { Draw, DrawDetails } from '@/domain/draw';
import type { Settings } from '@/domain/settings';
import type { Site } from '@/domain/site';
import type { TimerState } from '@/domain/timer';

/** Every method is synchronous and atomic: a failed write throws and changes nothing. */
export type DrawStore = {
  /** Ordered newest first. */
  listDraws: () => Draw[];
  /** Deletes the oldest other draws above the limit. Saving an existing id has no effect. */
  saveDraw: (draw: Draw) => void;
  updateDraw: (drawId: string, details: DrawDetails) => void;
  deleteDraw: (drawId: string) => void;
  /** Ordered by name. */
  listSites: () => Site[];
  addSite: (site: Site) => void;
  renameSite: (siteId: string, name: string) => void;
  /** Moves the site's draws to `replacementSiteId`; null leaves them unassigned. */
  deleteSite: (siteId: string, replacementSiteId: string | null) => void;
  getSettings: () => Settings;
  saveSettings: (settings: Settings) => void;
};

export type TimerStore = {
  /** Resolves to the idle state when the stored state is missing, unreadable or invalid. */
  loadTimer: () => Promise<TimerState>;
  saveTimer: (timer: TimerState) => Promise<void>;
};

export type Clock = {
  /** Time since boot. It survives an app restart and pauses while the phone is suspended. */
  getMonotonicMs: () => number;
  /** The monotonic time of a touch event that has just been delivered. */
  getTouchMonotonicMs: (touchTimestampMs: number) => number;
  getWallTimeMs: () => number;
};

/** Writes a file and opens the system share sheet. Canceling the sheet is not an error. */
export type FileSharer = {
  shareCsv: (fileName: string, csv: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
};

/** An 8-bit luma image in row-major order. */
export type GrayscaleFrame = { width: number; height: number; pixels: Uint8Array };

export type RecognizedTotal = {
  value: number;
  /** The number of digits after the display's decimal mark. */
  decimalCount: number;
  /** A probability from 0 to 1. */
  confidence: number;
  /** Set when the last digits were changing, and `value` is truncated to tenths. */
  isTruncated?: boolean;
};

export type TotalReader = {
  read: (frame: GrayscaleFrame) => Promise<RecognizedTotal | null>;
};

/** The region inside the framing box. A sideways photo does not map to the box, and has none. */
export type FrameCapture =
  | { isSideways: true }
  | { isSideways: false; frame: GrayscaleFrame; capturedAtMonotonicMs: number };

export type FrameSource = {
  /** Always settles: rejects on an error, on a timeout, and while another capture is pending. */
  captureFrame: () => Promise<FrameCapture>;
};

export type CameraControls = { isTorchOn: boolean; zoomStep: 'wide' | 'close' };

export type CameraFault = 'denied' | 'failed';

export type CameraStatus = 'starting' | 'ready' | 'sideways' | CameraFault;

export type CameraPreviewProps = CameraControls & {
  /** Receives a source once the camera is ready, and null at unmount. Must be a stable function. */
  onSourceChange: (source: FrameSource | null) => void;
  onError: () => void;
};

export type Camera = {
  /** Resolves to whether the permission is granted, and never prompts. */
  checkPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Fills its parent. At most one may be mounted: on Android, a second one unbinds the first. */
  Preview: ComponentType<CameraPreviewProps>;
};

export type Services = {
  drawStore: DrawStore;
  timerStore: TimerStore;
  clock: Clock;
  fileSharer: FileSharer;
  camera: Camera;
  totalReader: TotalReader;
  createId: () => string;
  triggerHapticTick: () => void;
};
