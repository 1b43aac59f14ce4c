import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { playSound } from './sound';

const CUES = {
  read: {
    haptic: NotificationFeedbackType.Success,
    sound: require('../../assets/sounds/card-read.wav'),
  },
  refused: {
    haptic: NotificationFeedbackType.Error,
    sound: require('../../assets/sounds/card-refused.wav'),
  },
};

/** A tablet without a motor, or a browser that has muted the page, still reads the card. */
export function giveCue(cue: keyof typeof CUES): void {
  void Promise.allSettled([notificationAsync(CUES[cue].haptic), playSound(CUES[cue].sound)]);
}
