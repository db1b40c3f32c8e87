/** A device's responder system has no fling to prevent. */
export const preventFling = undefined;
