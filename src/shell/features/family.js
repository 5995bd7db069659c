import { CareClock } from '../../features/family/components/CareClock.js';
import { lazyRoutes } from '../lazyRoutes.js';

export const family = {
  ...lazyRoutes(
    () => import('../../features/family/screens/index.js'),
    [
      { tab: 'Family', name: 'FamilyList', path: 'family', screen: 'FamilyScreen' },
      { tab: 'Family', name: 'Invite', path: 'family/invite', screen: 'InviteScreen' },
      { tab: 'Family', name: 'Member', path: 'family/members/:id', screen: 'MemberScreen' },
      { tab: 'Settings', name: 'Sharing', path: 'settings/sharing', screen: 'SharingScreen' },
      { tab: 'Settings', name: 'ChangeSharing', path: 'settings/sharing/:id', screen: 'ChangeSharingScreen' },
      { name: 'Invitation', path: 'invite/:code', screen: 'InvitationScreen' },
    ],
  ),
  Background: () => <CareClock />,
};
