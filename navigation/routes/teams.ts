import { ContactFormScreen } from '../../screens/teams/ContactFormScreen';
import { PlayerDetailScreen } from '../../screens/teams/PlayerDetailScreen';
import { PlayerFormScreen } from '../../screens/teams/PlayerFormScreen';
import { PlayerReportScreen } from '../../screens/teams/PlayerReportScreen';
import { PlayerSelectionScreen } from '../../screens/teams/PlayerSelectionScreen';
import { RosterImportScreen } from '../../screens/teams/RosterImportScreen';
import { TeamDetailScreen } from '../../screens/teams/TeamDetailScreen';
import { TeamFormScreen } from '../../screens/teams/TeamFormScreen';
import type { ScreenMap } from '../ScreenMap';

export type TeamsRoutes = {
  TeamDetail: { teamId: string };
  /** With copySourceTeamId, a new team becomes the target of that team's PlayerSelection. */
  TeamForm: { teamId?: string; copySourceTeamId?: string } | undefined;
  PlayerDetail: { playerId: string };
  PlayerForm: { teamId: string; playerId?: string };
  PlayerSelection: { teamId: string; purpose: 'copy' | 'archive'; targetTeamId?: string };
  ContactForm: { playerId: string; contactId?: string };
  PlayerReport: { playerId: string; reportId?: string };
  RosterImport: { teamId: string };
};

export const teamsScreens: ScreenMap<TeamsRoutes> = {
  TeamDetail: TeamDetailScreen,
  TeamForm: TeamFormScreen,
  PlayerDetail: PlayerDetailScreen,
  PlayerForm: PlayerFormScreen,
  PlayerSelection: PlayerSelectionScreen,
  ContactForm: ContactFormScreen,
  PlayerReport: PlayerReportScreen,
  RosterImport: RosterImportScreen,
};
