import List from 'lucide-react-native/icons/list';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { useSettings } from '@/contexts/SettingsContext';
import type { ScreenProps } from '@/routes/types';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { ContentsSheet } from './ContentsSheet';
import { getHelpPage, HELP_PAGES } from './helpPages';
import { StepProgress } from './StepProgress';

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { settings, updateSettings } = useSettings();
  const [pageIndex, setPageIndex] = useState(0);
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const page = getHelpPage(pageIndex);

  useEffect(() => {
    if (!settings.helpSeen) updateSettings({ helpSeen: true });
  }, [settings.helpSeen, updateSettings]);

  function showPage(nextPageIndex: number) {
    const { overline, title } = getHelpPage(nextPageIndex);
    setPageIndex(nextPageIndex);
    setIsContentsOpen(false);
    AccessibilityInfo.announceForAccessibility(`${title}, ${overline}`);
  }

  return (
    <ScreenLayout
      header={
        <HeaderBar title="Help" onBack={() => navigation.goBack()}>
          <IconButton label="Contents" icon={List} onPress={() => setIsContentsOpen(true)} />
        </HeaderBar>
      }
      footer={
        <ButtonRow>
          {pageIndex > 0 && (
            <ActionButton
              label="Back"
              variant="secondary"
              onPress={() => showPage(pageIndex - 1)}
            />
          )}
          {pageIndex < HELP_PAGES.length - 1 ? (
            <ActionButton label="Next" onPress={() => showPage(pageIndex + 1)} />
          ) : (
            <ActionButton label="Done" onPress={() => navigation.goBack()} />
          )}
        </ButtonRow>
      }
    >
      {/* A new key remounts the scroll view, which resets its scroll offset. */}
      <ScrollContent key={pageIndex}>
        <StepProgress pageIndex={pageIndex} />
        <View>
          <AppText variant="overline" color="muted">
            {page.overline}
          </AppText>
          <AppText role="heading" variant="headline" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {page.title}
          </AppText>
        </View>
        {page.content}
      </ScrollContent>
      {isContentsOpen && (
        <ContentsSheet
          selectedPageIndex={pageIndex}
          onSelect={showPage}
          onClose={() => setIsContentsOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
