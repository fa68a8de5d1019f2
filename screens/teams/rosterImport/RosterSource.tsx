import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { BackHeader } from '../../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { Section } from '../../../components/ui/Section';
import { TextField } from '../../../components/ui/TextField';
import { MAX_ROSTER_ROW_COUNT } from '../../../domain/teams/roster/readRosterTable';
import { useThemeColors } from '../../../hooks/useTheme';
import type { Team } from '../../../schemas/collections';

type RosterSourceProps = {
  readonly team: Team;
  readonly pastedText: string;
  readonly isReading: boolean;
  /** Why the last file or text was refused. */
  readonly errorMessage: string | null;
  readonly onChangeText: (text: string) => void;
  readonly onPickFile: () => void;
  readonly onSubmitText: () => void;
};

export function RosterSource({
  team,
  pastedText,
  isReading,
  errorMessage,
  onChangeText,
  onPickFile,
  onSubmitText,
}: RosterSourceProps): ReactElement {
  const colors = useThemeColors();
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<BackHeader title={t('teams.importRoster')} subtitle={team.name} />}
      footer={
        <>
          {errorMessage !== null && (
            <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />
          )}
          <Button
            label={t('rosterImport.source.preview')}
            disabled={pastedText.trim() === ''}
            onPress={onSubmitText}
          />
        </>
      }
    >
      <Section title={t('rosterImport.source.title')}>
        <AppText color="textSecondary">{t('rosterImport.source.message')}</AppText>
      </Section>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={t('rosterImport.source.chooseFile')}
          subtitle={t('rosterImport.source.fileHint', { maxRowCount: MAX_ROSTER_ROW_COUNT })}
          trailing={isReading ? <ActivityIndicator color={colors.accentText} /> : undefined}
          onPress={onPickFile}
        />
      </RowGroup>
      <TextField
        multiline
        label={t('rosterImport.source.pasteLabel')}
        placeholder={t('rosterImport.source.pasteExample')}
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        onChangeText={onChangeText}
      />
    </ScreenLayout>
  );
}
