import type { AppStore } from '../../state/AppState';

export async function seedTraining(_store: AppStore): Promise<void> {}
