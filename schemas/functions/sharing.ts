export const sharingContracts = {};
