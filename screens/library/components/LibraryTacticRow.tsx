import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TacticRow } from '../../../components/library/TacticRow';
import { formatTacticName } from '../../../domain/library/tacticNames';
import { useAppState } from '../../../hooks/useAppStore';
import type { Tactic } from '../../../schemas/collections';
import { selectUserId } from '../../../state/library/librarySelectors';
import { useLibraryCommands } from '../hooks/useLibraryCommands';
import { OptionsButton } from './OptionsButton';

/** Opens an own tactic in the editor, and any other in the read-only preview. */
export const LibraryTacticRow = memo(function LibraryTacticRow({
  tactic,
}: {
  readonly tactic: Tactic;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useLibraryCommands();
  const isOwn = useAppState(selectUserId) === tactic.ownerId;
  const tacticId = tactic.id;
  return (
    <TacticRow
      tactic={tactic}
      onPress={() => navigation.navigate(isOwn ? 'TacticEditor' : 'TacticPreview', { tacticId })}
      action={
        <OptionsButton
          name={formatTacticName(tactic, t)}
          onPress={() => openSheet({ kind: 'tacticMenu', tacticId })}
        />
      }
    />
  );
});
