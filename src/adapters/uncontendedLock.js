/**
 * For an instance that shares its storage with no other, such as the Android process.
 * @type {import("../runtime").InstanceLock}
 */
export const uncontendedLock = {
  request: (onStatusChange) => onStatusChange("held"),
  steal: () => {},
};
