import {test} from '@playwright/test';
import {getButton, openApp} from '../support/browser';
import {chooseFiles, createPhotoPost, pressShutter} from '../support/media';
import {createMember, getDemoImagePath} from '../support/members';
import {captureScreen} from './capture';

const IMAGE_NAMES = ['party', 'bar', 'city', 'coast', 'festival'].flatMap(
  subject => [`${subject}-1`, `${subject}-2`],
);

test('photo grids and the viewer', async ({page}) => {
  const member = await createMember('Sam');
  await createPhotoPost(member, IMAGE_NAMES.slice(2, 6));
  await createPhotoPost(member, IMAGE_NAMES);
  await openApp(page, member);
  await getButton(page, 'Photo 1 of 10').locator('img').waitFor();
  await captureScreen(page, 'media-grid');

  await getButton(page, 'Photo 2 of 10').click();
  await captureScreen(page, 'media-viewer');
});

test('camera', async ({page}) => {
  await openApp(page, await createMember('Sam'), '/club-form');
  await getButton(page, 'Add a photo').click();
  await captureScreen(page, 'media-source');

  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Switch camera').waitFor();
  await page.waitForFunction(
    () => document.querySelector('video')?.currentTime,
  );
  await captureScreen(page, 'media-camera');

  await pressShutter(page);
  await getButton(page, 'Use photo').waitFor();
  await captureScreen(page, 'media-camera-review');
});

test('camera without permission', async ({page}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await openApp(page, await createMember('Sam'), '/club-form');
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();
  await page.getByText('Camera access is off').waitFor();
  await captureScreen(page, 'media-camera-denied');
});

test('cropping and uploading a cover', async ({page}) => {
  await openApp(page, await createMember('Sam'), '/club-form');
  await getButton(page, 'Add a photo').click();
  await chooseFiles(
    page,
    'Choose from library',
    getDemoImagePath('festival-1'),
  );
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'media-crop');

  await page.route('**/media', route => route.abort(), {times: 1});
  await getButton(page, 'Done').click();
  await getButton(page, /Upload failed/).waitFor();
  await captureScreen(page, 'media-upload-failed', {
    expectedError: /ERR_FAILED/,
  });

  await page.route('**/media', () => {});
  await getButton(page, /Upload failed/).click();
  await captureScreen(page, 'media-uploading');
});
