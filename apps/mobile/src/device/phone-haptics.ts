import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from './device';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const phoneHaptics: Haptics = {
  playFeedback(kind) {
    void (kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind]));
  },
};
