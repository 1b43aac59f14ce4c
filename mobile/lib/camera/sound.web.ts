export async function playSound(asset: number | string): Promise<void> {
  await new Audio(String(asset)).play();
}
