export const WindowOverlay = null;
