import type { Services } from '../../src/api/services';

type BrowserServices = Pick<Services, 'clipboard' | 'keystore' | 'appLauncher' | 'shareSheet'>;

function downloadFile(fileName: string, content: string): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  anchor.download = fileName;
  anchor.click();
}

/** The services that leave the app. `logEvent` shows what a phone would have handed over. */
export function createBrowserServices(logEvent: (message: string) => void): BrowserServices {
  return {
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText(text) {
        logEvent(`Copied: ${text}`);
        navigator.clipboard.writeText(text).catch(() => logEvent('The browser refused to copy.'));
      },
    },
    keystore: {
      getApiKey: async () => sessionStorage.getItem('apiKey'),
      saveApiKey: async (apiKey) => sessionStorage.setItem('apiKey', apiKey),
      removeApiKey: async () => sessionStorage.removeItem('apiKey'),
    },
    appLauncher: {
      openInBrowser: async (url) => logEvent(`Opened in browser: ${url}`),
      openSystemSettings: async () => logEvent('Opened system settings'),
    },
    shareSheet: {
      shareText: async (text) => logEvent(`Shared: ${text}`),
      async shareCsvFile(fileName, content) {
        logEvent(`Shared file: ${fileName}`);
        downloadFile(fileName, content);
      },
      // A download leaves no temporary file.
      deleteCsvFile: () => undefined,
    },
  };
}
