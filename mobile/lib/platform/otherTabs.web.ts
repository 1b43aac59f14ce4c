import type { OtherTabs } from './otherTabs';

const channel = new BroadcastChannel('unlocked');

export const otherTabs: OtherTabs = {
  announce: (userId) => channel.postMessage(userId),
  onAnnounced(listener) {
    const hear = ({ data }: MessageEvent<string>): void => listener(data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
