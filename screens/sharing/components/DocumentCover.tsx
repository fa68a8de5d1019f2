import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BoardThumbnail } from '../../../components/board/BoardThumbnail';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { RADIUS, SPACING } from '../../../constants/theme';
import { joinFacts } from '../../../exports/documents/documentText';
import { createStylesHook } from '../../../hooks/useTheme';
import type { Section, SharedDocument } from '../../../schemas/sharedDocument';
import { KIND_ICONS } from './kindIcons';

const IMAGE_SIZE = 64;

function getPartName({ kind, title }: Section, t: TFunction): string {
  const hasFixedName =
    kind === 'scoreboard' || kind === 'frames' || kind === 'evaluation' || kind === 'lineup';
  return hasFixedName ? t(`sharing.parts.${kind}`) : title;
}

/** Names what is about to be shared and lists its parts, so that nothing in it is a surprise. */
export function DocumentCover({ document }: { readonly document: SharedDocument }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { kind, title, subtitle, sections } = document;
  const [diagram] = sections.flatMap((section) => ('diagram' in section && section.diagram) || []);
  const contents = joinFacts(sections.map((section) => getPartName(section, t)));
  return (
    <View style={styles.cover}>
      <View style={styles.heading}>
        {diagram ? (
          <BoardThumbnail tactic={diagram} width={IMAGE_SIZE} height={IMAGE_SIZE} />
        ) : (
          <View style={styles.icon}>
            <Icon name={KIND_ICONS[kind]} size={30} color="onScoreboard" />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="label" color="onScoreboardSecondary">
            {t(`documents.kinds.${kind}`)}
          </AppText>
          <AppText variant="section" color="onScoreboard" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="secondary" color="onScoreboardSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.notes}>
        {contents !== '' && (
          <View style={styles.note}>
            <Icon name="list-outline" size={18} color="onScoreboardSecondary" />
            <AppText variant="secondary" color="onScoreboard" numberOfLines={3} style={styles.text}>
              {t('sharing.contents', { parts: contents })}
            </AppText>
          </View>
        )}
        <View style={styles.note}>
          <Icon name="shield-checkmark-outline" size={18} color="onScoreboardSecondary" />
          <AppText variant="secondary" color="onScoreboard" style={styles.text}>
            {t('sharing.privacyNote')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.scoreboard,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  icon: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.scoreboardControl,
  },
  text: { flex: 1 },
  notes: {
    gap: 6,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.scoreboardControl,
  },
  note: { flexDirection: 'row', gap: SPACING.sm },
}));
