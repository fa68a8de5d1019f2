import type { ShareSubject } from '../../schemas/shareSubject';
import { ShareLinksScreen } from '../../screens/sharing/ShareLinksScreen';
import { ShareScreen } from '../../screens/sharing/ShareScreen';
import type { ScreenMap } from '../ScreenMap';

export type SharingRoutes = { Share: { subject: ShareSubject }; ShareLinks: undefined };

export const sharingScreens: ScreenMap<SharingRoutes> = {
  Share: ShareScreen,
  ShareLinks: ShareLinksScreen,
};
