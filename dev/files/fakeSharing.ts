import type { Sharing } from '../../src/services/sharing';

function startBrowserDownload(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Saves what is shared as a browser download. */
export const fakeSharing: Sharing = {
  shareFile: async (uri) => startBrowserDownload(uri, uri.slice(uri.lastIndexOf('/') + 1)),
  shareText: async (text) =>
    startBrowserDownload(URL.createObjectURL(new Blob([text])), 'shared.txt'),
};
