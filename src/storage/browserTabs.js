// A phone runs one copy of the app, so there are no other tabs to coordinate with.
export const withTabLock = (name, work) => work();

export const onOtherTabWrite = () => () => {};
