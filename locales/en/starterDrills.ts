export const starterDrills = {} as const;
