export const summaryScreens = <></>;

export const summaryTabs = <></>;
