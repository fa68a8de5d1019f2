import type { AppStore } from '../../state/AppState';
import { seedFixtures } from './seedFixtures';
import { seedLibrary } from './seedLibrary';
import { seedMatchStats } from './seedMatchStats';
import { seedPlayerRecords } from './seedPlayerRecords';
import { seedSessions } from './seedSessions';
import { seedTeams } from './seedTeams';
import { seedTraining } from './seedTraining';

/** Fills an admin's open workspace with an invented club, through the app's own actions. */
export async function seedClub(store: AppStore): Promise<void> {
  seedTeams(store);
  seedFixtures(store);
  await seedLibrary(store);
  await seedPlayerRecords(store);
  seedTraining(store);
  seedSessions(store);
  await seedMatchStats(store);
}
