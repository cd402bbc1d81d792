import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { useExport } from '@/hooks/useExport';
import type { DrawDay } from '@/utils/groupDrawsByDay';

type Props = { visit: DrawDay; siteName: string };

export function ExportButtons({ visit: { draws, dayStartMs }, siteName }: Props) {
  const { isExporting, exportCsv, exportPdf } = useExport();
  return (
    <ButtonRow>
      <ActionButton
        label="CSV"
        variant="secondary"
        icon={Table}
        isDisabled={isExporting}
        onPress={() => exportCsv(draws, siteName, dayStartMs)}
      />
      <ActionButton
        label="PDF report"
        icon={FileText}
        isDisabled={isExporting}
        onPress={() => exportPdf(draws, siteName, dayStartMs)}
      />
    </ButtonRow>
  );
}
