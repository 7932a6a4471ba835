import type {WebPageProps} from '../../../src/services/device';

export const WebPage = ({url, title}: WebPageProps) => (
  <iframe className="web-page" src={url} title={title} allow="camera" />
);
