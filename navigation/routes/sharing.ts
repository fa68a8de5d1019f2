import type { ShareSubject } from '../../schemas/shareSubject';
import type { ScreenMap } from '../ScreenMap';

export type SharingRoutes = { Share: { subject: ShareSubject }; ShareLinks: undefined };

export const sharingScreens: Partial<ScreenMap<SharingRoutes>> = {};
