import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

const players = new Map<number | string, AudioPlayer>();

export async function playSound(asset: number | string): Promise<void> {
  // The same tablet may be playing the shop's music.
  if (players.size === 0) await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  const player = players.get(asset) ?? createAudioPlayer(asset);
  players.set(asset, player);
  await player.seekTo(0);
  player.play();
}
