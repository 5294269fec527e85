export const recordingScreens = <></>;
