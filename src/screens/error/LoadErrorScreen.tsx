import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { FallbackProps } from 'react-error-boundary';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { FieldGroup } from '@/components/FieldGroup';
import { HeaderBar } from '@/components/HeaderBar';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';

/** Drizzle wraps SQLite's error in one that only quotes the query. */
function getRootCauseMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? getRootCauseMessage(error.cause) : error.message;
}

export function LoadErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <ScreenLayout
      header={<HeaderBar title="DrawRate" />}
      footer={<ActionButton label="Retry" icon={RotateCcw} onPress={resetErrorBoundary} />}
    >
      <ScrollContent>
        <EmptyState
          icon={DatabaseZap}
          title="Couldn't open your draws"
          message="Nothing has been deleted. Check that the phone has free storage, then try again."
        />
        <FieldGroup title="Technical details">
          <AppText selectable variant="caption" color="muted" numberOfLines={4}>
            {getRootCauseMessage(error)}
          </AppText>
        </FieldGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}
