import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { HeaderBar } from '@/components/HeaderBar';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { TextField } from '@/components/TextField';
import { useTimer } from '@/contexts/TimerContext';
import { hasOverrun } from '@/domain/totalSearch';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { ScreenProps } from '@/routes/types';
import { formatGallons } from '@/utils/formatNumbers';

import { CaptureNotice } from './CaptureNotice';
import { CaptureViewfinder } from './CaptureViewfinder';
import { TorchButton } from './TorchButton';
import { TotalPanel } from './TotalPanel';
import { useTotalCapture } from './useTotalCapture';
import { DiscardDrawGuard } from '../reading/DiscardDrawGuard';

const TEXTS = {
  start: { title: 'Start Total', label: 'Start total' },
  stop: { title: 'Stop Total', label: 'Stop total' },
};

export function CameraCaptureScreen({ navigation }: ScreenProps<'CameraCapture'>) {
  const { timer, confirmTotal, cancelCapture } = useTimer();
  // Fixed at mount: Use changes the timer before the screen closes.
  const [startTotal] = useState(timer.status === 'capturingStop' ? timer.startTotal : null);
  const kind = startTotal === null ? 'start' : 'stop';
  const capture = useTotalCapture(kind);
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const isShortScreen = useIsShortScreen();

  useEffect(
    () => navigation.addListener('beforeRemove', cancelCapture),
    [navigation, cancelCapture],
  );

  const { title, label } = TEXTS[kind];
  const { text, total, isEdited, editText } = capture;
  const isFieldVisible =
    isEdited || capture.isUnreadable || capture.hasCameraFault || hasOverrun(capture.search);
  // Above a short screen's keyboard, there is room for the field and the buttons only.
  const isViewfinderVisible = !(isShortScreen && isEdited && isFieldFocused);

  function handleFieldFocus() {
    setIsFieldFocused(true);
    editText(text);
  }

  return (
    <>
      <ScreenLayout
        header={
          <HeaderBar title={title} onClose={() => navigation.goBack()}>
            {isViewfinderVisible && !capture.hasCameraFault && <TorchButton />}
          </HeaderBar>
        }
        footer={
          <ButtonRow>
            <ActionButton
              label="Retake"
              variant="secondary"
              icon={RotateCcw}
              onPress={capture.retakeTotal}
            />
            <ActionButton
              label="Use"
              icon={Check}
              isDisabled={total === null}
              onPress={() => total !== null && confirmTotal(total)}
            />
          </ButtonRow>
        }
      >
        {isViewfinderVisible && (
          <ScrollContent>
            {/* On a short screen, a notice below the viewfinder could be out of view. */}
            {isShortScreen && <CaptureNotice capture={capture} />}
            <CaptureViewfinder capture={capture} />
            {!isShortScreen && <CaptureNotice capture={capture} />}
          </ScrollContent>
        )}
        {/* Outside the scrolling area, so that the keyboard cannot cover the total. */}
        <View className={isViewfinderVisible ? 'px-4 pb-3' : 'px-4 pt-2'}>
          {isFieldVisible ? (
            <TextField
              autoFocus={isEdited}
              selectTextOnFocus
              label={
                startTotal === null ? label : `${label} (start was ${formatGallons(startTotal)})`
              }
              aria-label={label}
              variant="gallons"
              placeholder="Gallons"
              value={text}
              errorMessage={capture.errorMessage}
              onChangeText={editText}
              onFocus={handleFieldFocus}
              onBlur={() => setIsFieldFocused(false)}
            />
          ) : (
            <TotalPanel
              label={label}
              total={capture.search.result}
              isCompact={isShortScreen}
              onEdit={() => editText(text)}
            />
          )}
        </View>
      </ScreenLayout>
      <DiscardDrawGuard status="capturingStop" />
    </>
  );
}
