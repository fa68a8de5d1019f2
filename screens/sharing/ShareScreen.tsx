import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { LoadingState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { Section } from '../../components/ui/Section';
import { AppError } from '../../domain/errors/AppError';
import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { shareCalendar } from '../../state/schedule/shareCalendar';
import { loadDocument } from '../../state/sharing/loadDocument';
import { shareCsv, sharePdf } from '../../state/sharing/shareFiles';
import { DocumentCover } from './components/DocumentCover';
import { LinkCard } from './components/LinkCard';
import { LoadFailure } from './components/LoadFailure';
import { useLoadedValue } from './hooks/useLoadedValue';

function isNotFound(error: unknown): boolean {
  return error instanceof AppError && error.messageKey === 'common.errors.notFound';
}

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

  if (result.status === 'failed' && isNotFound(result.error)) return <MissingRecordScreen />;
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
        <>
          <AppText variant="secondary" isCentered>
            {t('sharing.pdf.hint', { paperSize })}
          </AppText>
          <Button
            label={t('sharing.pdf.action')}
            icon="document-text-outline"
            isLoading={isRunning}
            onPress={exportPdf}
          />
        </>
      }
    >
      <DocumentCover document={result.value} />
      <Section title={t('sharing.link.title')}>
        <LinkCard subject={subject} onSharePdf={exportPdf} />
      </Section>
      {(subject.kind === 'matchReport' || subject.kind === 'seasonStatistics') && (
        <RowGroup>
          <ListRow
            icon="grid-outline"
            title={t('sharing.csv.title')}
            subtitle={t('sharing.csv.subtitle')}
            onPress={() => void runAction(() => shareCsv(store, subject))}
          />
        </RowGroup>
      )}
      {subject.kind === 'schedule' && (
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title={t('sharing.calendar.title')}
            subtitle={t('sharing.calendar.subtitle')}
            onPress={() => void runAction(() => shareCalendar(store, subject.teamId))}
          />
        </RowGroup>
      )}
    </ScreenLayout>
  );
}
