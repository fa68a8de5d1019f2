import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TacticPickerSheet } from '../../../components/library/TacticPickerSheet';
import { TacticRow } from '../../../components/library/TacticRow';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/Chip';
import { FormSheet } from '../../../components/ui/FormSheet';
import { FormNumberField, FormTextField } from '../../../components/ui/FormTextField';
import { SPACING } from '../../../constants/theme';
import { setFormValues } from '../../../hooks/setFormValues';
import { useTactic } from '../../../hooks/useTactic';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { blockFormSchema, type SessionBlock } from '../../../schemas/sessions';

const COMMON_MINUTES = [5, 10, 15, 20, 25, 30];

type BlockSheetProps = {
  readonly block: SessionBlock;
  readonly onSubmit: (block: SessionBlock) => Promise<boolean>;
  /** Absent for a block that has not been added yet. */
  readonly onRemove?: () => void;
  readonly onClose: () => void;
};

export function BlockSheet({ block, onRemove, ...sheetProps }: BlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(blockFormSchema, block);
  const { control } = form;
  const [tacticId, minutes] = useWatch({ control, name: ['tacticId', 'minutes'] });
  const tactic = useTactic(tacticId);
  const [isPicking, setIsPicking] = useState(false);

  const removeTactic = (): void => {
    setIsPicking(false);
    setFormValues(form, { tacticId: null });
  };

  return (
    <>
      <FormSheet
        title={t(onRemove ? 'sessions.block.editTitle' : 'sessions.block.newTitle')}
        form={form}
        {...sheetProps}
      >
        {tactic ? (
          <RowGroup>
            <TacticRow
              tactic={tactic}
              detail={t('sessions.block.changeTactic')}
              onPress={() => setIsPicking(true)}
            />
          </RowGroup>
        ) : (
          <FormTextField
            control={control}
            name="title"
            label={t('sessions.block.title')}
            placeholder={t('sessions.block.titlePlaceholder')}
          />
        )}
        <View style={styles.minutes}>
          <FormNumberField control={control} name="minutes" label={t('sessions.block.minutes')} />
          <ChipGroup
            options={COMMON_MINUTES.map((value) => ({ value, label: String(value) }))}
            value={minutes}
            onChange={(value) => setFormValues(form, { minutes: value })}
          />
        </View>
        <FormTextField control={control} name="notes" label={t('sessions.block.notes')} multiline />
        <View style={styles.actions}>
          {!tactic && (
            <Button
              variant="outlined"
              isCompact
              label={t('sessions.block.chooseTactic')}
              style={styles.action}
              onPress={() => setIsPicking(true)}
            />
          )}
          {onRemove && (
            <Button
              variant="danger"
              isCompact
              label={t('sessions.block.remove')}
              style={styles.action}
              onPress={onRemove}
            />
          )}
        </View>
      </FormSheet>
      {isPicking && (
        <TacticPickerSheet
          title={t('sessions.block.chooseTactic')}
          footer={
            tacticId !== null && (
              <Button
                variant="outlined"
                label={t('sessions.block.removeTactic')}
                onPress={removeTactic}
              />
            )
          }
          onSelect={({ id, name }) => setFormValues(form, { tacticId: id, title: name })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  minutes: { gap: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
