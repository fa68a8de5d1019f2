import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { createStylesHook, useThemeColors } from '../../../hooks/useTheme';
import type { Folder } from '../../../schemas/collections';
import { MAX_FOLDER_NAME_LENGTH } from '../../../schemas/library';
import { renameFolder } from '../../../state/library/folderActions';
import { FOLDER_ROW_HEIGHT } from '../hooks/useFolderDrag';
import { useLibraryCommands } from '../hooks/useLibraryCommands';

/** Saves when the field loses focus. Blank text keeps the current name. */
export function FolderRenameRow({ folder }: { readonly folder: Folder }): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const { setRenamedFolderId } = useLibraryCommands();
  const [typedName, setTypedName] = useState<string | null>(null);

  function saveName(): void {
    if (typedName?.trim()) void runAction(() => renameFolder(store, folder.id, typedName));
  }

  function finishRenaming(): void {
    saveName();
    setRenamedFolderId(null);
  }

  // Collapsing an ancestor or choosing a filter unmounts the field without a blur event.
  const saveOnUnmount = useEffectEvent(saveName);
  useEffect(() => () => saveOnUnmount(), []);

  return (
    <View style={styles.row}>
      <Icon name="folder" size={23} color="primary" />
      <TextInput
        autoFocus
        selectTextOnFocus
        accessibilityLabel={t('library.folder.name')}
        placeholder={folder.name}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        maxLength={MAX_FOLDER_NAME_LENGTH}
        returnKeyType="done"
        value={typedName ?? folder.name}
        onChangeText={setTypedName}
        onBlur={finishRenaming}
        style={styles.input}
      />
      <IconButton
        icon="checkmark"
        color="accentText"
        label={t('common.actions.save')}
        onPress={finishRenaming}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: FOLDER_ROW_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 40,
    paddingHorizontal: 10,
    paddingVertical: 0,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 2,
    borderColor: colors.accentText,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));
