import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';

import { CalculationCard } from '@/components/CalculationCard';
import { DeletedRecordLayout } from '@/components/DeletedRecordLayout';
import { FieldGroup } from '@/components/FieldGroup';
import { FlowChangeSummary } from '@/components/FlowChangeSummary';
import { FlowRatePanel } from '@/components/FlowRatePanel';
import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { ValueRow } from '@/components/ValueRow';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { findFlowChange } from '@/domain/flowChange';
import { getFuelName } from '@/domain/grade';
import type { ScreenProps } from '@/routes/types';
import { MODE_LABELS } from '@/utils/drawLabels';
import { formatDateTime } from '@/utils/formatDates';

import { DeleteDrawSheet } from './DeleteDrawSheet';

export function DrawDetailScreen({ navigation, route }: ScreenProps<'DrawDetail'>) {
  const { drawId } = route.params;
  const { draws, getSiteName } = useDrawLog();
  const [isDeletePending, setIsDeletePending] = useState(false);
  const draw = draws.find(({ id }) => id === drawId);

  if (!draw) {
    return (
      <DeletedRecordLayout
        title="Draw Detail"
        message="This draw was deleted"
        onBack={() => navigation.goBack()}
      />
    );
  }

  const change = findFlowChange(draw, draws);
  return (
    <ScreenLayout
      header={
        <HeaderBar title="Draw Detail" onBack={() => navigation.goBack()}>
          <IconButton
            label="Edit"
            icon={Pencil}
            onPress={() => navigation.navigate('EditDraw', { drawId })}
          />
          <IconButton
            label="Delete"
            icon={Trash}
            color="red"
            onPress={() => setIsDeletePending(true)}
          />
        </HeaderBar>
      }
    >
      <ScrollContent>
        <FlowRatePanel gpm={draw.gpm} grade={draw.grade} />
        {change && (
          <View accessible className="rounded-xl border border-border bg-card px-3.5 py-3">
            <FlowChangeSummary change={change} />
          </View>
        )}
        <CalculationCard measurement={draw} grade={draw.grade} />
        <FieldGroup title="Details">
          <ValueRow label="Site" value={getSiteName(draw.siteId)} />
          <ValueRow label="Pump and grade" value={`${draw.pumpNumber} · ${getFuelName(draw)}`} />
          <ValueRow label="Tested" value={formatDateTime(draw.createdAt)} />
          <ValueRow label="Mode" value={MODE_LABELS[draw.mode]} />
          <ValueRow
            label="Note"
            value={draw.note ?? 'None'}
            valueColor={draw.note === null ? 'muted' : 'text'}
          />
        </FieldGroup>
      </ScrollContent>
      {isDeletePending && (
        <DeleteDrawSheet
          draw={draw}
          onCancel={() => setIsDeletePending(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </ScreenLayout>
  );
}
