import type { LinkService, SharingService } from '@lib/services';
import type { Clock } from '@lib/time';

import { simulation } from './simulation';
import { showSystemSheet } from './systemSheet';

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const previewClock: Clock = {
  getTime: () => Date.now() + simulation.clockOffsetMs,
  uses24HourFormat: () => !hour12,
};

export const browserSharing: SharingService = {
  async shareText(text) {
    if (!navigator.share) return showSystemSheet('Share sheet', text);
    // A browser rejects when the user closes the sheet, which is not a failure on a phone.
    return navigator.share({ text }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
  },
};

function showSettingsSheet() {
  return showSystemSheet(
    'System settings',
    'A phone opens its settings here. In a browser, use the site’s permissions in the address bar.',
  );
}

export const browserLinks: LinkService = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  openSystemSettings: showSettingsSheet,
  openLocationServices: showSettingsSheet,
};
