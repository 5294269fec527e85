export const accountScreens = <></>;

export const accountTabs = <></>;
