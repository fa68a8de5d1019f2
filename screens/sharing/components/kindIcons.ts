import type { IconName } from '../../../components/ui/Icon';
import type { ShareKind } from '../../../schemas/shareSubject';

export const KIND_ICONS: Readonly<Record<ShareKind, IconName>> = {
  tactic: 'easel-outline',
  session: 'clipboard-outline',
  schedule: 'calendar-outline',
  lineup: 'shirt-outline',
  matchReport: 'football-outline',
  seasonStatistics: 'stats-chart-outline',
  playerReport: 'document-text-outline',
  playerAnalysis: 'person-outline',
};
