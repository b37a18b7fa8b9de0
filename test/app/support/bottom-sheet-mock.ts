// On a phone the sheet has a window of its own. In Jest it would stay below a host with
// pointerEvents="none", where Testing Library drops every press, and no dismissal would be reported.
jest.mock('@expo/ui/community/bottom-sheet', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  return {
    BottomSheet({ index, onClose, children }) {
      const reportDismissal = useEffectEvent(onClose);
      const isPresented = index >= 0;
      useEffect(() => {
        if (isPresented) return () => reportDismissal();
      }, [isPresented]);
      // Like the iOS sheet, it renders its children also while dismissed.
      return children;
    },
  };
});
