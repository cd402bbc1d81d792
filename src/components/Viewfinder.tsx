import CameraOff from 'lucide-react-native/icons/camera-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CAMERA_VIEW_ASPECT_RATIO, FRAMING_BOX } from '@/domain/framing';
import type { CameraStatus } from '@/services/types';
import { colors, MAX_DISPLAY_FONT_SCALE, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { useIosAnnouncement } from './useIosAnnouncement';

const STATUS_OVERLAYS = {
  starting: { label: 'Starting the camera…', icon: <ActivityIndicator color={colors.accent} /> },
  sideways: { label: 'Hold the phone upright', icon: <Smartphone color={colors.amber} /> },
  failed: { label: 'Camera unavailable', icon: <CameraOff color={colors.muted} /> },
  denied: { label: 'No camera access', icon: <CameraOff color={colors.muted} /> },
};

const styles = StyleSheet.create({
  cameraView: { width: '100%', aspectRatio: CAMERA_VIEW_ASPECT_RATIO },
  framingBox: { width: `${FRAMING_BOX.widthRatio * 100}%`, aspectRatio: FRAMING_BOX.aspectRatio },
});

type Props = PropsWithChildren<{
  preview: ReactNode;
  cameraStatus: CameraStatus;
  boxColor: ColorToken;
  hint?: string;
}>;

/**
 * Fills its parent with the middle of the camera view, which keeps its own size when the parent's
 * height changes. `children` are controls, shown below the framing box.
 */
export function Viewfinder({ preview, cameraStatus, boxColor, hint, children }: Props) {
  const overlay = cameraStatus === 'ready' ? null : STATUS_OVERLAYS[cameraStatus];
  useIosAnnouncement(overlay?.label);

  return (
    <View className="absolute inset-0 justify-center overflow-hidden rounded-2xl border border-border bg-glass">
      <View style={styles.cameraView}>{preview}</View>
      <View className="absolute inset-0">
        {/* Equal flex and no vertical padding keep the box centered, as the crop requires. */}
        <View className="flex-1 items-center justify-end bg-glass/60 px-2">
          {hint !== undefined && (
            <View className="mb-2.5 rounded-2xl bg-glass/90 px-3 py-1.5">
              <AppText
                variant="captionStrong"
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
                className="text-center"
              >
                {hint}
              </AppText>
            </View>
          )}
        </View>
        <View className="z-10 flex-row">
          <View className="flex-1 bg-glass/60" />
          <View className="z-10" style={styles.framingBox}>
            {overlay && (
              <View className="flex-1 flex-row items-center justify-center gap-2 bg-glass/90 px-3">
                {overlay.icon}
                <AppText
                  accessibilityLiveRegion="polite"
                  variant="strong"
                  maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
                  className="shrink"
                >
                  {overlay.label}
                </AppText>
              </View>
            )}
            <View
              className="absolute -inset-1 rounded-xl border-4"
              style={{ borderColor: colors[overlay ? 'controlBorder' : boxColor] }}
            />
          </View>
          <View className="flex-1 bg-glass/60" />
        </View>
        <View className="flex-1 items-center justify-end bg-glass/60">{children}</View>
      </View>
    </View>
  );
}
