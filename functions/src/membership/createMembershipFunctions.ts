import type { Dependencies } from '../createDependencies';
import { defineCallable, type CloudFunctions } from '../shared/defineCallable';
import {
  getInviteCode,
  inviteMember,
  joinWorkspace,
  listMemberInvites,
  revokeMemberInvite,
  rotateInviteCode,
} from './inviteHandlers';
import { removeMember, updateMember } from './memberHandlers';
import {
  createWorkspace,
  listMemberships,
  registerTeam,
  renameWorkspace,
} from './workspaceHandlers';

export function createMembershipFunctions(dependencies: Dependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'createWorkspace', createWorkspace),
    ...defineCallable(dependencies, 'renameWorkspace', renameWorkspace),
    ...defineCallable(dependencies, 'listMemberships', listMemberships),
    ...defineCallable(dependencies, 'registerTeam', registerTeam),
    ...defineCallable(dependencies, 'getInviteCode', getInviteCode),
    ...defineCallable(dependencies, 'rotateInviteCode', rotateInviteCode),
    ...defineCallable(dependencies, 'inviteMember', inviteMember),
    ...defineCallable(dependencies, 'listMemberInvites', listMemberInvites),
    ...defineCallable(dependencies, 'revokeMemberInvite', revokeMemberInvite),
    ...defineCallable(dependencies, 'joinWorkspace', joinWorkspace),
    ...defineCallable(dependencies, 'updateMember', updateMember),
    ...defineCallable(dependencies, 'removeMember', removeMember),
  };
}
