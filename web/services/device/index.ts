import {version} from '../../../package.json';
import type {DeviceServices} from '../../../src/services/device';
import {DateTimePicker} from './DateTimePicker';
import {browserFontScale} from './fontScale';
import {WebPage} from './WebPage';

export const browserDevice: DeviceServices = {
  appVersion: version,
  DateTimePicker,
  WebPage,
  browserFontScale,
  copyText: text => navigator.clipboard.writeText(text),
  shareLink: async url => {
    await navigator.clipboard.writeText(url);
    return 'copied';
  },
  saveRemoteFile: async ({url, headers, fileName}) => {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      return response.status;
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return response.status;
  },
};
