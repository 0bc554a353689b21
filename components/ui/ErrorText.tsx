import { useAnnouncement } from '@hooks/messages';

import { AppText } from './AppText';

export function ErrorText({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText variant="secondary" tone="danger" role="alert">
      {message}
    </AppText>
  );
}
