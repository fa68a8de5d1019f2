import { pickBy } from 'es-toolkit/object';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TacticPickerSheet } from '../../../components/library/TacticPickerSheet';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { ReorderableList } from '../../../components/ui/ReorderableList';
import { showToast } from '../../../components/ui/ToastOutlet';
import { computeBlockTimes } from '../../../domain/sessions/sessionTimeline';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Session } from '../../../schemas/collections';
import { MAX_SESSION_BLOCK_COUNT, type SessionBlock } from '../../../schemas/sessions';
import {
  buildBlock,
  moveBlock,
  removeBlock,
  saveBlock,
} from '../../../state/sessions/blockActions';
import { BlockRow } from './BlockRow';
import { BlockSheet } from './BlockSheet';

/** The blocks of a session that the user may edit. Every change is saved at once. */
export function BlockEditor({ session }: { readonly session: Session }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const [isPicking, setIsPicking] = useState(false);
  const [editedBlock, setEditedBlock] = useState<SessionBlock | null>(null);
  const { id: sessionId, blocks } = session;
  const editedIndex = blocks.findIndex(({ id }) => id === editedBlock?.id);
  const storedBlock = blocks[editedIndex];

  /** Writes only the changed values, so an edit that synced while the sheet was open survives. */
  const handleSubmit = (values: SessionBlock): Promise<boolean> => {
    const changes = pickBy(values, (value, name) => value !== editedBlock?.[name]);
    const block = { ...(storedBlock ?? values), ...changes };
    return runAction(() => saveBlock(store, sessionId, block));
  };

  const handleRemove = (block: SessionBlock): Promise<boolean> =>
    runAction(() => {
      setEditedBlock(null);
      removeBlock(store, sessionId, block.id);
      showToast({
        message: t('sessions.block.removed'),
        action: {
          label: t('common.actions.undo'),
          onPress: () => runAction(() => saveBlock(store, sessionId, block, editedIndex)),
        },
      });
    });

  return (
    <>
      {blocks.length > 0 && (
        <ReorderableList
          items={computeBlockTimes(blocks)}
          getKey={({ id }) => id}
          getName={({ title }) => title}
          onMove={(fromIndex, toIndex) =>
            runAction(() => moveBlock(store, sessionId, fromIndex, toIndex))
          }
          renderItem={({ item, index, handle }) => (
            <BlockRow
              block={item}
              handle={handle}
              onPress={() => setEditedBlock(blocks[index] ?? null)}
            />
          )}
        />
      )}
      {blocks.length < MAX_SESSION_BLOCK_COUNT ? (
        <Button
          variant="dashed"
          icon="add"
          label={t('sessions.planner.addBlock')}
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <Notice message={t('sessions.planner.blockLimit', { maximum: MAX_SESSION_BLOCK_COUNT })} />
      )}
      {blocks.length === 0 && (
        <AppText color="textSecondary" isCentered>
          {t('sessions.planner.emptyHint')}
        </AppText>
      )}
      {isPicking && (
        <TacticPickerSheet
          title={t('sessions.planner.addBlock')}
          footer={
            <Button
              variant="outlined"
              icon="timer-outline"
              label={t('sessions.block.withoutTactic')}
              onPress={() => {
                setIsPicking(false);
                setEditedBlock(buildBlock(store, null));
              }}
            />
          }
          onSelect={(tactic) =>
            runAction(() => saveBlock(store, sessionId, buildBlock(store, tactic)))
          }
          onClose={() => setIsPicking(false)}
        />
      )}
      {editedBlock && (
        <BlockSheet
          block={editedBlock}
          onSubmit={handleSubmit}
          onRemove={storedBlock && (() => handleRemove(storedBlock))}
          onClose={() => setEditedBlock(null)}
        />
      )}
    </>
  );
}
