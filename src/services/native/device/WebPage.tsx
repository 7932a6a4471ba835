import {WebView} from 'react-native-webview';
import type {WebPageProps} from '../../device';

export const WebPage = ({url, title}: WebPageProps) => (
  <WebView
    source={{uri: url}}
    aria-label={title}
    incognito
    startInLoadingState
    allowsInlineMediaPlayback
    mediaCapturePermissionGrantType="prompt"
  />
);
