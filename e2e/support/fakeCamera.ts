import { closeSync, mkdtempSync, openSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { FRAME, photograph, type Shot } from '../../decoder/simulation/camera';
import { drawCard, type CardArt } from '../../decoder/simulation/card';

const HEADER = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F30:1 Ip A1:1 C420jpeg\nFRAME\n`;
const PIXELS = FRAME.width * FRAME.height;

export async function pictureOf(text: string, scene: Partial<CardArt & Shot> = {}) {
  const card = await drawCard({ text, symbology: 'Code128', ...scene });
  return photograph(card, { cardWidth: 800, degrees: 2, ...scene });
}

/** A film of one frame. Chromium reads it anew for every frame, so rewriting it changes the view. */
export class FakeCamera {
  private readonly folder = mkdtempSync(join(tmpdir(), 'fake-camera-'));
  private readonly path = join(this.folder, 'view.y4m');
  private readonly file = openSync(this.path, 'w');
  readonly args = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${this.path}`,
  ];

  constructor() {
    writeSync(this.file, Buffer.concat([Buffer.from(HEADER), Buffer.alloc(PIXELS * 1.5, 128)]));
  }

  play(picture: Uint8Array) {
    writeSync(this.file, picture, 0, PIXELS, HEADER.length);
  }

  async show(text: string, scene: Partial<CardArt & Shot> = {}) {
    this.play(await pictureOf(text, scene));
  }

  showNothing() {
    this.play(new Uint8Array(PIXELS).fill(90));
  }

  remove() {
    closeSync(this.file);
    rmSync(this.folder, { recursive: true });
  }
}

/** Keeps every camera track that the page opens, and counts its sounds and the frames that it decodes. */
export async function watchDevices(page: Page) {
  await page.addInitScript(`
    Object.assign(window, { tracks: [], sounds: [], cameraReady: null, looks: 0 });
    const open = MediaDevices.prototype.getUserMedia;
    MediaDevices.prototype.getUserMedia = async function (wanted) {
      const stream = await open.call(this, wanted);
      tracks.push(...stream.getTracks());
      await cameraReady;
      return stream;
    };
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (...message) {
      looks++;
      post.apply(this, message);
    };
    const play = HTMLAudioElement.prototype.play;
    HTMLAudioElement.prototype.play = function () {
      return play.call(this).then(() => sounds.push(this.src.match(/card-(\\w+)\\.[^/]*$/)[1]));
    };`);
  return {
    camerasOn: () => page.evaluate<number>(`tracks.filter((t) => t.readyState === 'live').length`),
    /** Waits until the camera has looked for longer than a card takes to count as gone, however slow the machine. */
    async looksAWhile() {
      const looks = () => page.evaluate<number>('looks');
      for (let turn = 0; turn < 8; turn++) {
        const before = await looks();
        await page.waitForTimeout(400);
        await expect.poll(looks, { intervals: [50] }).toBeGreaterThan(before);
      }
    },
    sounds: () => page.evaluate<string[]>('sounds'),
  };
}
