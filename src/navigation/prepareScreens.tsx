export const prepareScreens = <></>;

export const prepareTabs = <></>;
