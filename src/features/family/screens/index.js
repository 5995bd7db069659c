export { ChangeSharingScreen } from './ChangeSharingScreen.js';
export { FamilyScreen } from './FamilyScreen.js';
export { InvitationScreen } from './InvitationScreen.js';
export { InviteScreen } from './InviteScreen.js';
export { MemberScreen } from './MemberScreen.js';
export { SharingScreen } from './SharingScreen.js';
