const ROOT = 'rondobook';

export const FORMAT_VERSION_KEY = `${ROOT}/formatVersion`;
export const ACTIVE_USER_ID_KEY = `${ROOT}/activeUserId`;

export function getUserPrefix(userId: string): string {
  return `${ROOT}/users/${userId}/`;
}

export function getWorkspacePrefix(userId: string, workspaceId: string): string {
  return `${getUserPrefix(userId)}workspaces/${workspaceId}/`;
}
