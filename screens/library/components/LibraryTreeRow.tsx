import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListHeading } from '../../../components/library/ListHeading';
import { Button } from '../../../components/ui/Button';
import { CardSegment } from '../../../components/ui/Card';
import { SPACING } from '../../../constants/theme';
import type { LibraryRow } from '../../../domain/library/libraryRows';
import type { CreateFolderGesture } from '../hooks/useFolderDrag';
import { useLibraryCommands } from '../hooks/useLibraryCommands';
import { DisclosureRow, INDENT_WIDTH } from './DisclosureRow';
import { FolderRenameRow } from './FolderRenameRow';
import { FolderRow } from './FolderRow';
import { LibraryTacticRow } from './LibraryTacticRow';

type RowProps<Row> = {
  readonly row: Row;
  readonly isRenaming: boolean;
  readonly createGesture: CreateFolderGesture;
};

function RowContent({
  row,
  isRenaming,
  createGesture,
}: RowProps<Exclude<LibraryRow, { kind: 'heading' }>>): ReactElement {
  const { t } = useTranslation();
  const { startNewTactic, toggleExpanded } = useLibraryCommands();
  switch (row.kind) {
    case 'folder':
      if (isRenaming) return <FolderRenameRow folder={row.node.folder} />;
      return <FolderRow row={row} createGesture={createGesture} />;
    case 'emptyFolder':
      return (
        <Button
          variant="text"
          icon="add"
          label={t('library.folder.newTactic')}
          onPress={() => startNewTactic(row.folderId)}
        />
      );
    case 'tactic':
      return (
        <View style={{ paddingLeft: row.depth * INDENT_WIDTH }}>
          <LibraryTacticRow tactic={row.tactic} />
        </View>
      );
    case 'colleague':
      return (
        <DisclosureRow
          title={row.library.ownerName ?? t('library.colleague.formerMember')}
          subtitle={t('library.colleague.readOnly')}
          icon="person-circle"
          depth={row.depth}
          tacticCount={row.library.tree.tacticCount}
          isExpanded={row.isExpanded}
          onToggle={() => toggleExpanded(row.library.ownerId)}
        />
      );
  }
}

export function LibraryTreeRow({ row, ...contentProps }: RowProps<LibraryRow>): ReactElement {
  const { t } = useTranslation();
  if (row.kind === 'heading') return <ListHeading title={t(`library.headings.${row.key}`)} />;
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast} style={row.isLast && styles.lastRow}>
      <RowContent row={row} {...contentProps} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({ lastRow: { marginBottom: SPACING.md } });
