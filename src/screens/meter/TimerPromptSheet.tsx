import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer, type TimerPrompt } from '@/contexts/TimerContext';
import { formatDrawTags } from '@/utils/drawLabels';
import { formatApproximateSeconds } from '@/utils/formatNumbers';

import { TimerDisplay } from './TimerDisplay';

const TITLES: Record<TimerPrompt['kind'], string> = {
  relaunch: 'A draw is still running',
  clockDrift: 'Timing was interrupted',
  reboot: 'The phone restarted',
};

type Props = { prompt: TimerPrompt };

function PromptActions({ prompt }: Props) {
  const { resumeDraw, resetTimer } = useTimer();
  switch (prompt.kind) {
    case 'relaunch':
      return (
        <ButtonRow>
          <ActionButton label="Discard" variant="secondary" onPress={resetTimer} />
          <ActionButton label="Resume" icon={Play} onPress={resumeDraw} />
        </ButtonRow>
      );
    case 'clockDrift':
      return (
        <>
          <ActionButton
            label="It didn't sleep, keep timing"
            variant="secondary"
            onPress={resumeDraw}
          />
          <ActionButton label="Discard and retime" onPress={resetTimer} />
        </>
      );
    case 'reboot':
      return <ActionButton label="Discard" onPress={resetTimer} />;
  }
}

function PromptDetails({ prompt }: Props) {
  const { timer } = useTimer();
  switch (prompt.kind) {
    case 'relaunch':
      return (
        <View className="rounded-xl border border-border bg-glass p-4">
          <TimerDisplay timer={timer} maxFontSize={52} />
        </View>
      );
    case 'clockDrift':
      return (
        <Notice
          variant="warning"
          title={`${formatApproximateSeconds(prompt.driftMs)} s may be missing`}
          message="The phone slept or its clock changed during this draw. The timer pauses while the phone sleeps, so the flow rate would read too high."
        />
      );
    case 'reboot':
      return (
        <Notice
          variant="warning"
          title="This draw's time is lost"
          message="The timer can't run through a restart. Discard the draw and time it again."
        />
      );
  }
}

export function TimerPromptSheet({ prompt }: Props) {
  const { selectedTags } = useSettings();
  const { getSiteName } = useDrawLog();
  return (
    <BottomSheet title={TITLES[prompt.kind]} footer={<PromptActions prompt={prompt} />}>
      <ScrollContent>
        <AppText color="muted">
          {formatDrawTags(selectedTags, getSiteName(selectedTags.siteId))}
        </AppText>
        <PromptDetails prompt={prompt} />
      </ScrollContent>
    </BottomSheet>
  );
}
