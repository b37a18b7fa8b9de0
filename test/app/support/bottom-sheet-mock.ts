// On a phone the sheet has a window of its own. In Jest it would stay below a host with
// pointerEvents="none", where Testing Library drops every press, and no dismissal would unmount it.
jest.mock('@expo/ui/community/bottom-sheet', () => ({
  BottomSheet: ({ index, children }) => (index >= 0 ? children : null),
}));
