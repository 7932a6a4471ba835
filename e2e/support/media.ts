import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {getButton} from './browser';
import type {Member} from './members';
import {runServerCommand} from './stack';

type ChosenFiles = Parameters<Page['setInputFiles']>[1];

const PRINT_VIDEO = `
import base64
from tests.support.media import draw_quadrants, encode_video
print(base64.b64encode(encode_video(3, image=draw_quadrants(640, 360))).decode())
`;

export const createVideoFile = () => ({
  name: 'clip.mp4',
  mimeType: 'video/mp4',
  buffer: Buffer.from(runServerCommand('python', '-c', PRINT_VIDEO), 'base64'),
});

export const chooseFiles = async (
  page: Page,
  buttonName: string,
  files: ChosenFiles,
) => {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
};

/** Presses the shutter of the open camera. */
export const pressShutter = async (page: Page) => {
  await getButton(page, 'Switch camera').waitFor();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Take a photo'})
    .click();
};

export const createPhotoPost = async (member: Member, imageNames: string[]) =>
  member.request('POST', '/posts', {
    clientId: randomUUID(),
    text: '',
    audience: 'friends',
    mediaKeys: await Promise.all(imageNames.map(member.uploadImage)),
  });
