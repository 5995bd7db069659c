import { CareClock } from '../../features/family/components/CareClock.js';
import { loadLater } from '../../shared/components/loadLater.js';

const load = () => import('../../features/family/screens/index.js');
const FamilyScreen = loadLater(load, 'FamilyScreen');
const InviteScreen = loadLater(load, 'InviteScreen');
const MemberScreen = loadLater(load, 'MemberScreen');
const InvitationScreen = loadLater(load, 'InvitationScreen');
const SharingScreen = loadLater(load, 'SharingScreen');
const ChangeSharingScreen = loadLater(load, 'ChangeSharingScreen');
const SCREENS = [FamilyScreen, InviteScreen, MemberScreen, InvitationScreen, SharingScreen, ChangeSharingScreen];

export const family = {
  routes: [
    { tab: 'Family', name: 'FamilyList', path: 'family', screen: () => FamilyScreen },
    { tab: 'Family', name: 'Invite', path: 'family/invite', screen: () => InviteScreen },
    { tab: 'Family', name: 'Member', path: 'family/members/:id', screen: () => MemberScreen },
    { tab: 'Settings', name: 'Sharing', path: 'settings/sharing', screen: () => SharingScreen },
    { tab: 'Settings', name: 'ChangeSharing', path: 'settings/sharing/:id', screen: () => ChangeSharingScreen },
    { name: 'Invitation', path: 'invite/:code', screen: () => InvitationScreen },
  ],
  Background: () => <CareClock />,
  preload: () => Promise.all(SCREENS.map((screen) => screen.preload())),
};
