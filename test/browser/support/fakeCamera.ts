import { writeFileSync } from 'node:fs';

import { type BrowserContext, type Page, test } from '@playwright/test';

/** What a browser's camera gives unless asked for more. */
export const FRAME = { width: 640, height: 480 };

/** Chromium's fake camera, which plays a file and reads it anew each time that it is switched on. */
export function fakeCamera(file = test.info().outputPath('camera.mjpeg')) {
  return {
    browser: {
      permissions: ['camera'],
      args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    },
    /** Holds a page of HTML before the camera. */
    async show(context: BrowserContext, html: string) {
      const page = await context.newPage();
      await page.setViewportSize(FRAME);
      await page.setContent(`<body style="margin: 0; overflow: hidden">${html}</body>`);
      writeFileSync(file, await page.screenshot({ type: 'jpeg' }));
      await page.close();
    },
  };
}

declare global {
  var cameraTracks: MediaStreamTrack[];
}

/** An init script. It lists the camera's tracks in `cameraTracks`, to see that they are switched off. */
export function watchCamera() {
  const getUserMedia = navigator.mediaDevices?.getUserMedia.bind(navigator.mediaDevices);
  if (!getUserMedia) return;
  globalThis.cameraTracks = [];
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    globalThis.cameraTracks.push(...stream.getTracks());
    return stream;
  };
}

export const cameraIsOn = (page: Page) =>
  page.evaluate(() => globalThis.cameraTracks.some(({ readyState }) => readyState === 'live'));
