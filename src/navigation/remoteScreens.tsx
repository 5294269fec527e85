export const remoteScreens = <></>;
