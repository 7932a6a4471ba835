import {useQuery} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {buildMedia} from '../../../test/fixtures';
import {createWrapper} from '../../../test/render';
import {queryClient} from '../../api/queryClient';
import {MediaImage} from './MediaImage';
import {MediaVideo} from './MediaVideo';

const buildSignedMedia = (expires: number) =>
  buildMedia({
    url: `/files/key/display?expires=${expires}`,
    thumbnailUrl: `/files/key/thumbnail?expires=${expires}`,
  });

const EXPIRED_MEDIA = buildSignedMedia(1);
const FRESH_MEDIA = buildSignedMedia(9_999_999_999);

/** Renders EXPIRED_MEDIA from a cached page whose refetch returns FRESH_MEDIA. */
const renderCachedPage = (Component: typeof MediaImage | typeof MediaVideo) => {
  const Page = () => {
    const {data} = useQuery({
      queryKey: ['page'],
      queryFn: async () => FRESH_MEDIA,
      initialData: EXPIRED_MEDIA,
    });
    return <Component media={data} />;
  };
  render(<Page />, {wrapper: createWrapper()});
};

const getProps = (testId: string) => screen.getByTestId(testId).props;

const replaceSignatures = () =>
  act(async () => {
    queryClient.setQueryData(['page'], FRESH_MEDIA);
  });

test("an image's cache key stays the same when its signature changes", async () => {
  renderCachedPage(MediaImage);
  const {cacheKey} = getProps('cached-image');

  await replaceSignatures();

  await waitFor(() =>
    expect(getProps('cached-image').uri).toContain(FRESH_MEDIA.thumbnailUrl),
  );
  expect(getProps('cached-image').cacheKey).toBe(cacheKey);
});

test('an image with an expired path refetches its page', async () => {
  renderCachedPage(MediaImage);

  fireEvent(screen.getByTestId('cached-image'), 'error');

  await waitFor(() =>
    expect(getProps('cached-image').uri).toContain(FRESH_MEDIA.thumbnailUrl),
  );
});

test('a video with an expired path plays again after the refetch', async () => {
  renderCachedPage(MediaVideo);

  fireEvent(screen.getByTestId('video'), 'error');

  await waitFor(() => expect(getProps('video').uri).toContain(FRESH_MEDIA.url));
});

test('a new signature does not restart a playing video', async () => {
  renderCachedPage(MediaVideo);

  await replaceSignatures();

  await waitFor(() =>
    expect(getProps('cached-image').uri).toContain(FRESH_MEDIA.thumbnailUrl),
  );
  expect(getProps('video').uri).toContain(EXPIRED_MEDIA.url);
});
