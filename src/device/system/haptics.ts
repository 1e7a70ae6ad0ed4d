import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../../services/platform';
import { reportError } from '../../services/reportError';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playFeedback(kind) {
    const feedback =
      kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind]);
    feedback.catch((error: unknown) => reportError(`playing ${kind} feedback`, error));
  },
};
