import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { LoadingState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { Section } from '../../components/ui/Section';
import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { shareCalendar } from '../../state/schedule/shareCalendar';
import { loadDocument } from '../../state/sharing/loadDocument';
import { shareCsv, sharePdf } from '../../state/sharing/shareFiles';
import { DocumentCover } from './components/DocumentCover';
import { LinkCard } from './components/LinkCard';
import { LoadFailure } from './components/LoadFailure';
import { useLoadedValue } from './hooks/useLoadedValue';

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement {
  const { subject } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const { result, reload } = useLoadedValue(
    useCallback(() => loadDocument(store, subject), [store, subject]),
  );
  // One action at a time: Android rejects a second share sheet while the first is open.
  const { runAction, isRunning } = useAsyncAction();
  const header = <BackHeader title={t('common.actions.share')} />;

  if (result.status !== 'loaded') {
    return (
      <ScreenLayout header={header}>
        {result.status === 'loading' ? (
          <LoadingState />
        ) : (
          <LoadFailure title={t('sharing.loadFailed')} error={result.error} onRetry={reload} />
        )}
      </ScreenLayout>
    );
  }

  const exportPdf = (): void => void runAction(() => sharePdf(store, subject));
  const paperSize = t(`sharing.pdf.paperSizes.${store.services.region.paperSize}`);
  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          label={t('sharing.pdf.action')}
          icon="document-text-outline"
          isLoading={isRunning}
          onPress={exportPdf}
        />
      }
    >
      <DocumentCover document={result.value} />
      <Section title={t('sharing.link.title')}>
        <LinkCard subject={subject} onSharePdf={exportPdf} />
      </Section>
      <Section title={t('sharing.files')}>
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={t('sharing.pdf.title')}
            subtitle={t('sharing.pdf.subtitle', { paperSize })}
            onPress={exportPdf}
          />
          {(subject.kind === 'matchReport' || subject.kind === 'seasonStatistics') && (
            <ListRow
              icon="grid-outline"
              title={t('sharing.csv.title')}
              subtitle={t('sharing.csv.subtitle')}
              onPress={() => void runAction(() => shareCsv(store, subject))}
            />
          )}
          {subject.kind === 'schedule' && (
            <ListRow
              icon="calendar-outline"
              title={t('sharing.calendar.title')}
              subtitle={t('sharing.calendar.subtitle')}
              onPress={() => void runAction(() => shareCalendar(store, subject.teamId))}
            />
          )}
        </RowGroup>
      </Section>
    </ScreenLayout>
  );
}
