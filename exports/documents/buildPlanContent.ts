import { computeBlockTimes, computeTotalMinutes } from '../../domain/sessions/sessionTimeline';
import { describeEquipment } from '../../domain/sessions/sessionEquipment';
import { getBlockTitle } from '../../domain/sessions/sessionText';
import type { Session, Tactic, Team } from '../../schemas/collections';
import type { DocumentContent, Section } from '../../schemas/sharedDocument';
import {
  addHeading,
  buildTextSections,
  joinFacts,
  preventWrapping,
  type TextContext,
} from './documentText';

export function buildTacticContent(tactic: Tactic, { t }: TextContext): DocumentContent {
  return {
    teamIds: [],
    title: tactic.name,
    subtitle: joinFacts([t(`common.tacticTypes.${tactic.type}`), tactic.tags.join(', ')]),
    fileNameSuffix: '',
    sections: [
      { kind: 'frames', title: '', diagram: tactic },
      ...buildTextSections(t('documents.notes'), tactic.notes),
    ],
  };
}

type SessionPlan = {
  readonly session: Session;
  readonly team: Team | undefined;
  /** Returns undefined for a block without a tactic, or whose tactic is no longer available. */
  readonly findTactic: (tacticId: string | null) => Tactic | undefined;
};

export function buildSessionContent(
  { session, team, findTactic }: SessionPlan,
  { t, dateFormatter }: TextContext,
): DocumentContent {
  const { blocks } = session;
  const equipment = describeEquipment(
    t,
    blocks.flatMap((block) => findTactic(block.tacticId) ?? []),
  );
  const activities = computeBlockTimes(blocks).map((block): Section => {
    const tactic = findTactic(block.tacticId);
    return {
      kind: 'activity',
      title: '',
      caption: t('documents.session.blockTime', block),
      name: getBlockTitle(block, tactic),
      notes: block.notes,
      description: tactic?.notes ?? '',
      diagram: tactic ?? null,
    };
  });
  return {
    teamIds: [],
    title: session.title,
    subtitle: joinFacts([
      team?.name,
      dateFormatter.formatDate(session.date, 'weekdayDayMonthYear'),
      preventWrapping(t('common.minutes', { count: computeTotalMinutes(blocks) })),
    ]),
    fileNameSuffix: session.date,
    sections: [
      ...buildTextSections(t('documents.notes'), session.notes),
      ...buildTextSections(t('documents.session.equipment'), equipment),
      ...addHeading(
        t('documents.session.blocks'),
        blocks.length > 0 ? activities : buildTextSections('', t('documents.session.empty')),
      ),
    ],
  };
}
