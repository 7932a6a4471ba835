import {expect, test, type Page} from '@playwright/test';
import {getButton, openApp} from './support/browser';
import {
  chooseFiles,
  pressShutter,
  createPhotoPost,
  createVideoFile,
} from './support/media';
import {createMember, getDemoImagePath} from './support/members';

const openComposer = async (page: Page) =>
  openApp(page, await createMember('Sam'), '/new-post');

const openFeedWithPhotos = async (page: Page) => {
  const member = await createMember('Sam');
  await createPhotoPost(member, ['party-1', 'bar-1', 'city-1']);
  await openApp(page, member);
  await expect(getButton(page, 'Photo 1 of 3').locator('img')).toBeVisible();
};

const openViewer = async (page: Page) => {
  await openFeedWithPhotos(page);
  await getButton(page, 'Photo 1 of 3').click();
  await expect(page.getByRole('dialog').locator('img').first()).toBeVisible();
};

const dragMouse = async (page: Page, distanceX: number, distanceY: number) => {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(300 + distanceX, 400 + distanceY, {steps: 12});
  await page.mouse.up();
};

test('a posted video is transcoded and plays', async ({page}) => {
  await openComposer(page);
  await chooseFiles(page, 'Add photos or a video', createVideoFile());
  await page.getByText('0:03').waitFor();
  await getButton(page, 'Post').click();

  await getButton(page, 'Play video').click();

  await expect(page.getByRole('dialog').locator('video')).toHaveJSProperty(
    'ended',
    true,
  );
});

test('a photo over 20 MB is refused with the limit', async ({page}) => {
  await openComposer(page);

  await chooseFiles(page, 'Add photos or a video', {
    name: 'large.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.alloc(20_000_001),
  });

  await expect(page.getByText('Photos can be up to 20 MB.')).toBeVisible();
});

test('a camera photo can be posted', async ({page}) => {
  await openComposer(page);
  await getButton(page, 'Take a photo').click();

  await pressShutter(page);
  await getButton(page, 'Use photo').click();
  await getButton(page, 'Post').click();

  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toBeVisible();
});

test('a cover is cropped to its shape before the upload', async ({page}) => {
  await openApp(page, await createMember('Sam'), '/club-form');
  await getButton(page, 'Add a photo').click();
  await chooseFiles(
    page,
    'Choose from library',
    getDemoImagePath('portrait-01'),
  );

  const response = page.waitForResponse('**/media');
  await getButton(page, 'Done').click();

  const {width, height} = await (await response).json();
  expect(width / height).toBeCloseTo(16 / 9, 1);
});

test('a photo stays cached across a reload', async ({page}) => {
  await openFeedWithPhotos(page);
  await page.route('**/files/**', route => route.abort());

  await page.reload();

  await expect(getButton(page, 'Photo 1 of 3').locator('img')).toBeVisible();
});

test('a sideways swipe pages the viewer', async ({page}) => {
  await openViewer(page);

  await dragMouse(page, -250, 0);

  await expect(page.getByRole('heading', {name: '2 of 3'})).toBeVisible();
});

test('a downward swipe closes the viewer', async ({page}) => {
  await openViewer(page);

  await dragMouse(page, 0, 250);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap zooms the photo', async ({page}) => {
  await openViewer(page);
  const photo = page.getByRole('dialog').locator('img').first();

  await page.mouse.dblclick(195, 400, {delay: 40});

  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeCloseTo(390 * 2.5, 0);
});
