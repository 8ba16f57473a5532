import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { showToast } from '../../components/AppToast';
import { obtain } from '../../domain/lists';
import type { ReportName } from '../../domain/reports/catalogue';
import { csvOf } from '../../domain/reports/csv';
import type { ReportTable } from '../../domain/reports/report';
import { ALL_TIME, type DayRange } from '../../domain/time/days';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useWords } from '../../hooks/useWords';
import { useDevice } from '../../hooks/useWorkspace';
import type { ExportFile } from '../../services/device/types';

export type ExportFormat = 'png' | 'csv';

function fileNameOf(report: ReportName, { from, to }: DayRange, format: ExportFormat): string {
  const title = report.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
  return `rokor-${title}-${from === ALL_TIME.from ? 'all-time' : from === to ? from : `${from}-to-${to}`}.${format}`;
}

export function useReportExport(report: ReportName, range: DayRange) {
  const { t } = useWords();
  const device = useDevice();
  const { run, isBusy } = useOneAtATime();
  const [lastFormat, setLastFormat] = useState<ExportFormat>();
  const pictured = useRef<View>(null);

  async function contentOf(
    table: ReportTable,
    format: ExportFormat,
  ): Promise<Omit<ExportFile, 'name'>> {
    if (format === 'png') {
      return {
        mimeType: 'image/png',
        encoding: 'base64',
        content: await captureRef(pictured, { format, result: 'base64' }),
      };
    }
    // A term stands in every row, and looking it up each time would take seconds.
    const terms = new Map<string, string>();
    const content = csvOf(table, {
      column: (column) => t(`column.${column}`),
      term: (term) => obtain(terms, term, () => t(`kind.${term}`)),
    });
    return { mimeType: 'text/csv', encoding: 'utf8', content };
  }

  const exportAs = (table: ReportTable, format: ExportFormat) =>
    run(async () => {
      setLastFormat(format);
      // Lets the button show its spinner before a long table takes the thread.
      await new Promise((resume) => setTimeout(resume));
      try {
        await device.shareFile({
          name: fileNameOf(report, range, format),
          ...(await contentOf(table, format)),
        });
      } catch {
        showToast(t('problem.shareFailed'), 'bad');
      }
    });

  return { pictured, exportAs, exporting: isBusy ? lastFormat : undefined };
}
